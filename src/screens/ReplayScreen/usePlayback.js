import { useEffect, useState } from 'react'

// Frames stop while the app is in the background. The limit resumes playback where it stopped.
const MAX_FRAME_MS = 250
// Lets the screen's transition and first layout finish before the animation competes with them.
const START_DELAY_MS = 600

/** Advances `timeMs` from 0 to `durationMs` on animation frames. */
export function usePlayback(durationMs, { startsPlaying }) {
  const [timeMs, setTimeMs] = useState(0)
  const [isPaused, setIsPaused] = useState(!startsPlaying)
  const [isScrubbing, setIsScrubbing] = useState(false)
  const [isReady, setIsReady] = useState(false)
  const hasEnded = timeMs >= durationMs
  const isPlaying = !isPaused && !hasEnded
  const isAdvancing = isReady && isPlaying && !isScrubbing

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsReady(true), START_DELAY_MS)
    return () => clearTimeout(timeoutId)
  }, [])

  useEffect(() => {
    if (!isAdvancing) return undefined
    let previousTimestampMs = null
    let requestId = requestAnimationFrame(advanceTime)

    function advanceTime(timestampMs) {
      const elapsedMs = Math.min(MAX_FRAME_MS, timestampMs - (previousTimestampMs ?? timestampMs))
      previousTimestampMs = timestampMs
      setTimeMs((currentMs) => Math.min(durationMs, currentMs + elapsedMs))
      requestId = requestAnimationFrame(advanceTime)
    }

    return () => cancelAnimationFrame(requestId)
  }, [isAdvancing, durationMs])

  function togglePlayback() {
    if (hasEnded) setTimeMs(0)
    setIsPaused(isPlaying)
  }

  function seekToTime(targetMs) {
    if (hasEnded) setIsPaused(true)
    setTimeMs(targetMs)
  }

  return { timeMs, isPlaying, hasEnded, isScrubbing, togglePlayback, seekToTime, setIsScrubbing }
}
