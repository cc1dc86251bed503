import { BackHandler } from 'react-native'

/** WearActivity reports a swipe from the left edge as a press of the back key. */
export const backGesture = {
  onBack(handler) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handler())
    return () => subscription.remove()
  },
}
