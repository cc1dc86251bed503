// The watch bundles this module, so it does not export heatmap/, which depends on d3-contour.
export { analyzeTrack } from './analyzeTrack'
export { createWorkoutSummary } from './createWorkoutSummary'
export { fitPitch, FULL_SIZE_PITCH } from './fitPitch'
export { getHeartRateLines, summarizeHeartRate } from './heartRate'
export { getPeriodInterval } from './samples'
export { SPEED_ZONES } from './speedZones'
export { decodeWorkout, encodeWorkout, isValidEncodedWorkout } from './workoutCodec'
