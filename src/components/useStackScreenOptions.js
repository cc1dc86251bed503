import { StyleSheet } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'

/** Returns the `screenOptions` of a stack navigator whose screens draw their own AppBar. */
export function useStackScreenOptions() {
  const isMotionReduced = useReducedMotion()
  return {
    headerShown: false,
    cardStyle: styles.card,
    ...(isMotionReduced && { animation: 'fade' }),
  }
}

const styles = StyleSheet.create({ card: { flex: 1 } })
