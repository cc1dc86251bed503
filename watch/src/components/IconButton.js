import { StyleSheet } from 'react-native'

import { MIN_TOUCH_SIZE } from '../../../src/theme/tokens'
import { Icon } from './Icon'
import { COLORS } from './theme'
import { Touchable } from './Touchable'

export function IconButton({ icon, style, ...touchableProps }) {
  return (
    <Touchable style={[styles.button, style]} {...touchableProps}>
      <Icon name={icon} size={20} color={COLORS.secondaryText} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
})
