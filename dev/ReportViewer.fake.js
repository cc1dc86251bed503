import { View } from 'react-native'

/** Renders no page. Tests read the `html` prop. */
export function FakeReportViewer({ html, style, accessibilityLabel }) {
  return <View testID="report-viewer" html={html} style={style} aria-label={accessibilityLabel} />
}
