import { StyleSheet, View } from 'react-native'

import { Icon } from './Icon'
import { Label } from './Label'
import { TONES } from './theme'
import { Touchable } from './Touchable'

/** A square button with a short label under an `icon` name or under `children`. */
export function Tile({ label, icon, tone = 'neutral', children, ...touchableProps }) {
  const { background, foreground } = TONES[tone]
  return (
    <Touchable
      label={label}
      style={[styles.tile, { backgroundColor: background }]}
      {...touchableProps}
    >
      <View style={styles.symbol}>
        {icon ? <Icon name={icon} size={24} color={foreground} /> : children}
      </View>
      <Label isFigure size={13} color={foreground}>
        {label}
      </Label>
    </Touchable>
  )
}

export function TileRow({ children }) {
  return <View style={styles.row}>{children}</View>
}

const styles = StyleSheet.create({
  tile: {
    width: 56,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 2,
    borderRadius: 20,
  },
  symbol: { height: 26, flexDirection: 'row', alignItems: 'center' },
  row: { flexDirection: 'row', justifyContent: 'center', gap: 3 },
})
