import { printToFileAsync } from 'expo-print'

export const print = {
  /** Sizes are in points. Android ignores `margins` and uses the page's CSS `@page` rule. */
  async printToFile({ html, width, height, margins }) {
    // Without textZoom, Android scales the PDF's text by the system font size.
    const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 })
    return uri
  },
}
