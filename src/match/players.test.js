import {
  addEvent,
  addPause,
  buildMatchInBreak,
  buildRunningMatch,
  parseTimeMs,
} from '../../test/liveMatchBuilders'
import { endPeriod, pausePlay, startNextPeriod, startShootout } from './phases'
import { getActiveSinBins, getPlayerStatuses, getTeamStatuses } from './players'

const SIN_BIN = { type: 'sinBin', playerNumber: 7 }
const YELLOW = { type: 'yellow', playerNumber: 7 }

const getRemainingSecs = (match, time) =>
  getActiveSinBins(match, parseTimeMs(time)).map(({ remainingSec }) => remainingSec)
const getHomeStatus = (match, time) => getTeamStatuses(match, parseTimeMs(time)).home

describe('getActiveSinBins', () => {
  test('does not count a pause', () => {
    const match = addPause(addEvent(buildRunningMatch(), '5:00', SIN_BIN), '6:00', '8:00')
    expect(getRemainingSecs(match, '9:00')).toEqual([480])
  })

  test('starts a sin bin given during a pause when play resumes', () => {
    const match = addEvent(pausePlay(buildRunningMatch(), parseTimeMs('5:00')), '5:30', SIN_BIN)
    expect(getRemainingSecs(match, '7:00')).toEqual([600])
  })

  test('carries the remainder over half-time', () => {
    const halfTime = endPeriod(
      addEvent(buildRunningMatch(), '41:00', SIN_BIN),
      parseTimeMs('45:00'),
    )
    expect(getRemainingSecs(startNextPeriod(halfTime, parseTimeMs('60:00')), '61:00')).toEqual([
      300,
    ])
  })

  test('ends after sinBinMin of running time', () => {
    expect(getRemainingSecs(addEvent(buildRunningMatch(), '5:00', SIN_BIN), '15:00')).toEqual([])
  })

  test('does not carry into the shoot-out', () => {
    const match = startShootout(addEvent(buildMatchInBreak(2), '106:00', SIN_BIN))
    expect(getRemainingSecs(match, '107:00')).toEqual([])
  })
})

describe('getTeamStatuses', () => {
  test('counts a player who is sent off from the sin bin once', () => {
    const sinBinMatch = addEvent(buildRunningMatch(), '5:00', SIN_BIN)
    const match = addEvent(sinBinMatch, '7:00', { type: 'red', playerNumber: 7 })
    expect(getHomeStatus(match, '8:00')).toMatchObject({ playerCount: 10, sinBins: [] })
  })

  test('counts each dismissal without a number as one player', () => {
    const redCardMatch = addEvent(buildRunningMatch(), '5:00', { type: 'red' })
    const match = addEvent(redCardMatch, '6:00', { type: 'sinBin' })
    expect(getHomeStatus(match, '7:00').playerCount).toBe(9)
  })

  test.each(['substitute', 'official'])('ignores a red card for a %s', (recipientType) => {
    const match = addEvent(buildRunningMatch(), '5:00', { type: 'red', recipientType })
    expect(getHomeStatus(match, '6:00')).toMatchObject({ playerCount: 11, isReduced: false })
  })

  test.each([
    [4, false],
    [5, true],
  ])('with 4 players and a minimum of %i, isBelowMinimum is %s', (minPlayers, expected) => {
    const match = addEvent(buildRunningMatch({ teamSize: 5, minPlayers }), '5:00', { type: 'red' })
    expect(getHomeStatus(match, '6:00').isBelowMinimum).toBe(expected)
  })
})

describe('getPlayerStatuses', () => {
  const buildSendingOffMatch = () =>
    addEvent(addEvent(buildRunningMatch(), '5:00', YELLOW), '9:00', YELLOW)

  test('marks a player with two cautions as sent off', () => {
    expect(getPlayerStatuses(buildSendingOffMatch(), 'home')).toEqual({ 7: 'sentOff' })
  })

  test('returns the statuses before the event being edited', () => {
    expect(getPlayerStatuses(buildSendingOffMatch(), 'home', 'event-2')).toEqual({ 7: 'cautioned' })
  })

  test('clears cautions in the shoot-out', () => {
    const match = startShootout(addEvent(buildMatchInBreak(2), '106:00', YELLOW))
    expect(getPlayerStatuses(match, 'home')).toEqual({})
  })
})
