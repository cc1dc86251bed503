// The thunks vibrate by themselves. Unless documented otherwise, each returns whether the rules
// accepted the input. Screens derive what they show from selectMatch, readNowMs and src/match.
export * from './clockThunks'
export { vibrate } from './deviceCalls'
export * from './eventThunks'
export { abandonMatch, closeSummary, discardMatch, finishMatch, retrySave } from './finishThunks'
export * from './matchEffects'
export * from './MatchSlice'
export * from './matchStateSchema'
export { readNowMs } from './matchTime'
export * from './setupThunks'
export * from './shootoutThunks'
