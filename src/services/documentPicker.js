import { getDocumentAsync } from 'expo-document-picker'

export const documentPicker = {
  /** Offers every file type, because providers report no reliable MIME type for a backup. */
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true })
    if (canceled) return null
    const { uri, name, size } = assets[0]
    return { uri, name, size }
  },
}
