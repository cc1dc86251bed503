import { useEffect } from 'react'
import { Easing, ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated'

/** Returns a shared value that goes from 0 to 1 in the `durationMs` after mounting. */
export function useTimedProgress(durationMs) {
  const progress = useSharedValue(0)
  useEffect(() => {
    // The progress is information: under reduced motion it would show as complete too early.
    progress.set(
      withTiming(1, {
        duration: durationMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    )
  }, [progress, durationMs])
  return progress
}
