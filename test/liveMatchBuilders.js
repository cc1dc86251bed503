import {
  createLiveMatch,
  endPeriod,
  getMatchTime,
  kickOff,
  pausePlay,
  recordEvent,
  resumePlay,
  startNextPeriod,
  startShootout,
} from '../src/match'
import { buildPreset } from './matchBuilders'

// Times are 'minutes:seconds' since the first kickoff, which is at match time 0.

export function parseTimeMs(time) {
  const [minutes, seconds] = time.split(':').map(Number)
  return Math.round((minutes * 60 + seconds) * 1000)
}

export function buildPreMatch({ isScoreRecorded = true, ...presetOverrides } = {}) {
  return createLiveMatch({ id: 'match-1', preset: buildPreset(presetOverrides), isScoreRecorded })
}

export function buildRunningMatch(overrides) {
  return kickOff(buildPreMatch(overrides), 0)
}

/** Returns a match in the break after periodCount periods. Period n spans hour n's first 45 min. */
export function buildMatchInBreak(periodCount, overrides) {
  let match = endPeriod(buildRunningMatch(overrides), parseTimeMs('45:00'))
  for (let index = 1; index < periodCount; index += 1) {
    match = startNextPeriod(match, parseTimeMs(`${index * 60}:00`))
    match = endPeriod(match, parseTimeMs(`${index * 60 + 45}:00`))
  }
  return match
}

export function buildMatchInShootout() {
  return startShootout(buildMatchInBreak(2))
}

export function addPause(match, startTime, endTime) {
  return resumePlay(pausePlay(match, parseTimeMs(startTime)), parseTimeMs(endTime))
}

/** Records an event, by default for the home side. The ids are event-1, event-2 and so on. */
export function addEvent(match, time, fields) {
  const id = `event-${match.events.length + 1}`
  const matchTime = getMatchTime(match, parseTimeMs(time))
  return recordEvent(match, { id, side: 'home', ...matchTime, ...fields }, parseTimeMs(time))
}
