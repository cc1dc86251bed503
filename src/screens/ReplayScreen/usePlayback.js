import { useEffect, useState } from 'react'

// Frames stop while the app is in the background. The limit resumes playback where it stopped.
const MAX_FRAME_MS = 250

/** Advances `timeMs` from 0 to `durationMs` on animation frames. */
export function usePlayback(durationMs, { startsPlaying }) {
  const [timeMs, setTimeMs] = useState(0)
  const [isPaused, setIsPaused] = useState(!startsPlaying)
  const [isScrubbing, setIsScrubbing] = useState(false)
  const hasEnded = timeMs >= durationMs
  const isPlaying = !isPaused && !hasEnded
  const isAdvancing = isPlaying && !isScrubbing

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

  function seek(targetMs) {
    if (hasEnded) setIsPaused(true)
    setTimeMs(targetMs)
  }

  return { timeMs, isPlaying, hasEnded, isScrubbing, togglePlayback, seek, setIsScrubbing }
}
