import { createLocalization } from '../../../../src/i18n'
import { createLiveMatch, endPeriod, kickOff, recordEvent } from '../../../../src/match'
import { buildPreset } from '../../../../test/matchBuilders'
import { translations } from '../../translations'
import { getAmbientDisplay } from './ambientDisplay'

const localization = createLocalization({ translations, language: 'en', regionCode: 'GB' })
const RUNNING_MATCH = kickOff(
  createLiveMatch({ id: 'match-1', preset: buildPreset(), isScoreRecorded: true }),
  0,
)
const SIN_BIN = {
  id: 'event-1',
  type: 'sinBin',
  side: 'away',
  playerNumber: 7,
  periodIndex: 0,
  clockSec: 20,
}
const SIN_BIN_MATCH = recordEvent(RUNNING_MATCH, SIN_BIN, 20_000)

function getDisplayAt(match, nowMs) {
  return getAmbientDisplay(match, { nowMs, wallMs: nowMs }, localization)
}

test('a minute is valid until the next one begins', () => {
  expect(getDisplayAt(RUNNING_MATCH, 12_400).validMs).toBe(47_600)
})

test('a sin bin shows its minutes, rounded up', () => {
  expect(getDisplayAt(SIN_BIN_MATCH, 250_000).display.sides.away.sinBins).toEqual(['7 · 7′'])
})

test('a sin bin shows seconds in its last minute', () => {
  expect(getDisplayAt(SIN_BIN_MATCH, 575_000).display.sides.away.sinBins).toEqual(['7 · 0:45'])
})

test('a sin bin that changes before the minute shortens the validity', () => {
  expect(getDisplayAt(SIN_BIN_MATCH, 65_000).validMs).toBe(15_000)
})

test('a break shows the minutes left', () => {
  expect(getDisplayAt(endPeriod(RUNNING_MATCH, 0), 276_000).display.figure).toBe('11′')
})

test('without a match, the time of day is valid until the next minute', () => {
  expect(getDisplayAt(null, 45_000).validMs).toBe(15_000)
})
