import { I18nManager } from 'react-native'

/** Shows HTML at A4 width, scaled to fit, as the phone's WebView does. */
export function createPageElement(html, title, width, height) {
  const pageWidthPx = 794
  const scale = width / pageWidthPx
  const style = {
    position: 'absolute',
    left: 0,
    width: pageWidthPx,
    height: height / scale,
    border: 0,
    background: 'white',
    transform: `scale(${scale})`,
    transformOrigin: 'top left',
  }
  return <iframe title={title} srcDoc={html} sandbox="allow-same-origin" style={style} />
}

/** Opens the browser's print dialog, whose "Save as PDF" stands for the phone's PDF file. */
export function printHtml(html) {
  const printWindow = window.open()
  printWindow.document.write(html)
  printWindow.document.close()
  printWindow.print()
}

export function downloadFile({ name, mimeType, text }) {
  const href = text.startsWith('data:')
    ? text
    : URL.createObjectURL(new Blob([text], { type: mimeType }))
  Object.assign(document.createElement('a'), { href, download: name }).click()
}

// Paper positions a text field's label, and the gap in the outline behind it, with `left`.
const RIGHT_TO_LEFT_LABEL_SHEET = new CSSStyleSheet()
RIGHT_TO_LEFT_LABEL_SHEET.replaceSync(`
  [data-testid='phone-device'] [data-testid*='-label-'] { left: auto !important; right: 0; }
  [data-testid='phone-device'] [data-testid$='-label-background'] {
    left: auto !important;
    right: 8px;
  }
`)

/**
 * react-native-web ignores I18nManager. On a device, right-to-left also makes `textAlign: 'left'`
 * mean the start edge and `right` the end edge, which the libraries rely on.
 */
export function applyLayoutDirection(isRightToLeft) {
  I18nManager.isRTL = isRightToLeft
  I18nManager.getConstants = () => ({ isRTL: isRightToLeft })
  document.adoptedStyleSheets = isRightToLeft ? [RIGHT_TO_LEFT_LABEL_SHEET] : []

  for (const rule of document.getElementById('react-native-stylesheet').sheet.cssRules) {
    const logicalAlignment = { left: 'start', right: 'end' }[rule.style?.textAlign]
    if (logicalAlignment) rule.style.textAlign = logicalAlignment
  }
}
