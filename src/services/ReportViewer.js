import { View } from 'react-native'
import { WebView } from 'react-native-webview'

// 210 mm at the 96 pixels per inch of CSS.
const A4_WIDTH_PX = 794
const VIEWPORT_TAG = `<meta name="viewport" content="width=${A4_WIDTH_PX}">`

// WebView opens a URL outside this list in the browser, without asking isInitialDocument.
const ALL_ORIGINS = ['*']

function isInitialDocument({ url }) {
  return url === 'about:blank'
}

/** Shows an A4 document fitted to the width, with pinch zoom and no scripts or navigation. */
export function ReportViewer({ html, style, accessibilityLabel }) {
  return (
    <View style={style}>
      <WebView
        accessibilityLabel={accessibilityLabel}
        source={{ html: html.replace('</head>', `${VIEWPORT_TAG}</head>`) }}
        javaScriptEnabled={false}
        originWhitelist={ALL_ORIGINS}
        onShouldStartLoadWithRequest={isInitialDocument}
        allowsLinkPreview={false}
        dataDetectorTypes={['none']}
        textZoom={100}
      />
    </View>
  )
}
