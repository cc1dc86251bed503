import { StyleSheet } from 'react-native'

import { FONT_FAMILIES } from '../../../src/theme/tokens'
import { Label } from './Label'
import { COLORS } from './theme'

/** Running text in a ScrollList. */
export function Paragraph({ color = COLORS.secondaryText, ...labelProps }) {
  return <Label isScalable lineCount={0} color={color} style={styles.paragraph} {...labelProps} />
}

const styles = StyleSheet.create({
  paragraph: { paddingHorizontal: 20, paddingVertical: 2, fontFamily: FONT_FAMILIES.medium },
})
