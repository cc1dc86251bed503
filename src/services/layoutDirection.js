import { reloadAppAsync } from 'expo'
import { I18nManager } from 'react-native'

export const layoutDirection = {
  isRightToLeft: () => I18nManager.isRTL,

  /** React Native reads the direction only at start-up, so this reloads the app. */
  setRightToLeft(isRightToLeft) {
    // Without allowRTL(false), English on an Arabic device would stay right-to-left.
    I18nManager.allowRTL(isRightToLeft)
    I18nManager.forceRTL(isRightToLeft)
    return reloadAppAsync('The layout direction changed')
  },
}
