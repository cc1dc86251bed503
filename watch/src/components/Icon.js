import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'

import { COLORS } from './theme'

export function Icon({ name, size = 22, color = COLORS.text }) {
  return <MaterialCommunityIcons name={name} size={size} color={color} aria-hidden />
}
