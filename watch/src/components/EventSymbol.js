import { StyleSheet, View } from 'react-native'

import { Icon } from './Icon'
import { COLORS } from './theme'

const CARD_COLORS = { yellow: COLORS.yellowCard, red: COLORS.redCard }
const ICONS = { goal: 'soccer', sub: 'swap-vertical' }

export function Card({ color, size }) {
  return (
    <View
      style={[
        styles.card,
        { width: size * 0.6, height: size * 0.82, borderRadius: size / 9, backgroundColor: color },
      ]}
    />
  )
}

/** The symbol of an event type, `secondYellowRed` included. */
export function EventSymbol({ type, size }) {
  if (type in ICONS) return <Icon name={ICONS[type]} size={size} />
  if (type in CARD_COLORS) return <Card color={CARD_COLORS[type]} size={size} />
  return (
    <View style={styles.pair}>
      <Card color={COLORS.yellowCard} size={size} />
      {type === 'sinBin' ? (
        <Icon name="timer-sand" size={size * 0.9} />
      ) : (
        <Card color={COLORS.redCard} size={size} />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  card: { transform: [{ rotate: '8deg' }] },
  pair: { flexDirection: 'row', alignItems: 'center', gap: 1 },
})
