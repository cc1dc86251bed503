import { createContext, useContext, useEffect, useMemo, useState } from 'react'

import { TimedRing } from './EdgeRing'
import { Notice } from './Notice'

const NOTICE_DURATION_MS = 2500
const LONG_NOTICE_DURATION_MS = 5000

const FeedbackContext = createContext(null)

/** Draws notices and the progress ring of a long press above whichever screen is open. */
export function FeedbackProvider({ children }) {
  const [notice, setNotice] = useState(null)
  const [ringDurationMs, setRingDurationMs] = useState(null)

  useEffect(() => {
    if (!notice) return undefined
    const durationMs = notice.isLong ? LONG_NOTICE_DURATION_MS : NOTICE_DURATION_MS
    const timeoutId = setTimeout(() => setNotice(null), durationMs)
    return () => clearTimeout(timeoutId)
  }, [notice])

  const feedback = useMemo(
    () => ({
      showNotice: setNotice,
      hideNotice: () => setNotice(null),
      showProgressRing: setRingDurationMs,
      hideProgressRing: () => setRingDurationMs(null),
    }),
    [],
  )

  return (
    <FeedbackContext value={feedback}>
      {children}
      {ringDurationMs !== null && <TimedRing durationMs={ringDurationMs} />}
      {notice && <Notice {...notice} />}
    </FeedbackContext>
  )
}

/**
 * Returns { showNotice({ text, tone?, isLong?, isNarrow?, action?: { label, onPress } }), hideNotice(),
 * showProgressRing(durationMs), hideProgressRing() }.
 */
export function useFeedback() {
  return useContext(FeedbackContext)
}
