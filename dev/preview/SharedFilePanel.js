import { Image, Platform, StyleSheet } from 'react-native'

import { downloadFile, printHtml } from './browser'
import { PanelButton, PanelGroup, PanelRow, PanelText } from './PanelControls'

/** Replaces the share sheet: names the last shared file and, in a browser, saves it. */
export function SharedFilePanel({ controller }) {
  const file = controller.getState().sharedFile
  if (!file) return null
  const isPdf = file.mimeType === 'application/pdf'
  return (
    <PanelGroup title="Share sheet">
      <PanelText>{decodeURIComponent(file.name)}</PanelText>
      {file.mimeType === 'image/png' && <Image source={{ uri: file.text }} style={styles.image} />}
      <PanelRow label="File">
        {Platform.OS === 'web' && (
          <PanelButton
            label={isPdf ? 'Print to PDF' : 'Download'}
            onPress={() => (isPdf ? printHtml(file.text) : downloadFile(file))}
          />
        )}
        <PanelButton label="Dismiss" onPress={() => controller.update({ sharedFile: null })} />
      </PanelRow>
    </PanelGroup>
  )
}

const styles = StyleSheet.create({ image: { width: 90, height: 160, borderRadius: 8 } })
