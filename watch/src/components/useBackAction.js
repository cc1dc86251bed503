import { useEffect, useEffectEvent } from 'react'

import { useServices } from '../../../src/components/ServicesContext'

/** Calls `onBack` on the back gesture. On a screen without a back action, it closes the app. */
export function useBackAction(onBack) {
  const { backGesture } = useServices()
  const handleBack = useEffectEvent(() => {
    onBack()
    return true
  })
  useEffect(() => backGesture.onBack(() => handleBack()), [backGesture])
}

/** Keeps the app open on a screen of a match in progress that has nothing to go back to. */
export function useBackGuard() {
  useBackAction(() => {})
}
