import { StyleSheet, View } from 'react-native'

import { MIN_TOUCH_SIZE } from '../../../src/theme/tokens'
import { TONES } from './theme'
import { Touchable } from './Touchable'

const COLUMN_COUNT = 3
const GAP = 4

/** Three columns of GridCell. */
export function Grid({ children }) {
  return <View style={styles.grid}>{children}</View>
}

export function GridCell({ tone = 'neutral', style, ...touchableProps }) {
  return (
    <Touchable
      style={[styles.cell, { backgroundColor: TONES[tone].background }, style]}
      hitSlop={GAP / 2}
      {...touchableProps}
    />
  )
}

const styles = StyleSheet.create({
  grid: {
    width: COLUMN_COUNT * (MIN_TOUCH_SIZE + GAP),
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: GAP,
  },
  cell: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
})
