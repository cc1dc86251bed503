export { getReplayFrame } from './frame'
export { getKickoffPlayers } from './players'
export { createReplayScript, replayScriptSchema } from './script'
export { createTimeline } from './timeline'
