import { render, screen } from '@testing-library/react-native'

import { ReportViewer } from './ReportViewer'

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }))

function renderWebViewProps() {
  render(<ReportViewer html="<head></head><body></body>" accessibilityLabel="Report" />)
  return screen.getByLabelText('Report').props
}

test('lays the page out at the width of A4', () => {
  expect(renderWebViewProps().source.html).toBe(
    '<head><meta name="viewport" content="width=794"></head><body></body>',
  )
})

test('disables JavaScript', () => {
  expect(renderWebViewProps().javaScriptEnabled).toBe(false)
})

test.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['file:///data/match.json', false],
])('permission to load %s is %s', (url, isAllowed) => {
  expect(renderWebViewProps().onShouldStartLoadWithRequest({ url })).toBe(isAllowed)
})
