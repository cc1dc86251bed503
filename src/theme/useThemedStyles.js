import { useMemo } from 'react'
import { useTheme } from 'react-native-paper'

/** Returns createStyles(colors) for the current theme. Declare createStyles at module level. */
export function useThemedStyles(createStyles) {
  const { colors } = useTheme()
  return useMemo(() => createStyles(colors), [createStyles, colors])
}
