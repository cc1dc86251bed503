import { shareAsync } from 'expo-sharing'

export const share = {
  shareFile: (uri, { mimeType, dialogTitle }) => shareAsync(uri, { mimeType, dialogTitle }),
}
