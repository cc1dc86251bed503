export { createHeatmap } from './createHeatmap'
export { fitMatchPitch } from './fitMatchPitch'
