import { Icon, useTheme } from 'react-native-paper'

import { CardIcon } from './CardIcon'

/** The symbol of an event `type`, `secondYellowRed` included. */
export function EventIcon({ type, isOwnGoal = false, size = 24 }) {
  const { colors } = useTheme()
  switch (type) {
    case 'goal':
      return (
        <Icon source="soccer" size={size} color={isOwnGoal ? colors.error : colors.onSurface} />
      )
    case 'sub':
      return <Icon source="swap-vertical" size={size} color={colors.primary} />
    case 'sinBin':
      return <Icon source="timer-sand" size={size} color={colors.warning} />
    default:
      return <CardIcon type={type} size={size} />
  }
}
