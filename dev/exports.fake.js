import { createEmitter } from './createEmitter'
import { createExternalFile, readFileAtUri } from './files.fake'

// Each fake here rejects while its `isFailing` property is true.

function assertNotFailing(service, serviceName) {
  if (service.isFailing) throw new Error(`${serviceName}.isFailing is true`)
}

/** The print service. The "PDF" file holds the HTML, and `jobs` holds each call's options. */
export function createFakePrint() {
  const print = {
    isFailing: false,
    jobs: [],
    async printToFile(options) {
      assertNotFailing(print, 'print')
      print.jobs.push(options)
      return createExternalFile('print.pdf', options.html)
    },
  }
  return print
}

/** The viewCapture service. The "PNG" file holds the text that renderImage resolves to. */
export function createFakeViewCapture(
  renderImage = async (_viewRef, size) => JSON.stringify(size),
) {
  const viewCapture = {
    isFailing: false,
    async capturePng(viewRef, size) {
      assertNotFailing(viewCapture, 'viewCapture')
      return createExternalFile('capture.png', await renderImage(viewRef, size))
    },
  }
  return viewCapture
}

/** The share service. Each entry of `sharedFiles` is { name, mimeType, text }. */
export function createFakeShare() {
  const shares = createEmitter()
  const share = {
    isFailing: false,
    sharedFiles: [],
    onShare: shares.subscribe,
    async shareFile(uri, { mimeType }) {
      assertNotFailing(share, 'share')
      const file = { name: uri.split('/').at(-1), mimeType, text: readFileAtUri(uri) }
      share.sharedFiles.push(file)
      shares.emit(file)
    },
  }
  return share
}

/** The documentPicker service. It picks the file given to setNextFile, or else asks chooseFile. */
export function createFakeDocumentPicker(chooseFile = async () => null) {
  let nextFile = null
  return {
    setNextFile(name, text, size = text.length) {
      nextFile = { name, text, size }
    },
    async pickFile() {
      const file = nextFile ?? (await chooseFile())
      nextFile = null
      return (
        file && { uri: createExternalFile(file.name, file.text), name: file.name, size: file.size }
      )
    },
  }
}
