import { StyleSheet, View } from 'react-native'

import { Icon } from './Icon'
import { Paragraph } from './Paragraph'
import { COLORS } from './theme'

/** A row of a ScrollList that informs and cannot be pressed. */
export function StatusNote({ icon, color = COLORS.secondaryText, text, testID }) {
  return (
    <View style={styles.note}>
      <Icon name={icon} size={18} color={color} />
      <Paragraph testID={testID} size={12} color={color}>
        {text}
      </Paragraph>
    </View>
  )
}

const styles = StyleSheet.create({
  note: { alignItems: 'center', paddingVertical: 2 },
})
