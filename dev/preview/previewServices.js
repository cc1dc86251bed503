import * as DocumentPicker from 'expo-document-picker'
import { useState } from 'react'
import { Platform, View } from 'react-native'
import { captureRef } from 'react-native-view-shot'
import { WebView } from 'react-native-webview'

import { createFakeDocumentPicker, createFakeViewCapture } from '../exports.fake'
import { createPageElement } from './browser'

function PreviewReportViewer({ html, style, accessibilityLabel }) {
  const [layout, setLayout] = useState(null)
  if (Platform.OS !== 'web') return <WebView source={{ html }} style={style} />
  return (
    <View
      style={[{ overflow: 'hidden' }, style]}
      onLayout={(event) => setLayout(event.nativeEvent.layout)}
    >
      {layout?.width > 0 &&
        createPageElement(html, accessibilityLabel, layout.width, layout.height)}
    </View>
  )
}

async function chooseFile() {
  const { canceled, assets } = await DocumentPicker.getDocumentAsync()
  if (canceled) return null
  const [{ uri, name, size }] = assets
  return { name, size, text: await (await fetch(uri)).text() }
}

function renderImage(viewRef, size) {
  return captureRef(viewRef, { ...size, format: 'png', result: 'data-uri' })
}

/** The phone's fakes that, in the preview, show a real page, picture or file dialog. */
export function createPreviewServices() {
  return {
    ReportViewer: PreviewReportViewer,
    documentPicker: createFakeDocumentPicker(chooseFile),
    viewCapture: createFakeViewCapture(renderImage),
  }
}
