import { buildEvent, buildPreset } from '../../test/matchBuilders'
import { getCautions, getDisciplineTotals, resolveSecondCautions } from './discipline'

const PRESET = buildPreset()

function buildCard(type, clockSec, overrides) {
  return buildEvent({ type, clockSec, playerNumber: 7, ...overrides })
}

function resolveTypes(events, preset = PRESET) {
  return resolveSecondCautions(events, preset).map(({ type }) => type)
}

describe('resolveSecondCautions', () => {
  test('turns the later of two yellow cards into a sending-off, in any order of entry', () => {
    const events = [buildCard('yellow', 900), buildCard('yellow', 60)]
    expect(resolveSecondCautions(events, PRESET)).toMatchObject([
      { clockSec: 60, type: 'yellow' },
      { clockSec: 900, type: 'secondYellowRed' },
    ])
  })

  test.each([
    ['another side', { side: 'away' }],
    ['another number', { playerNumber: 8 }],
    ['an official', { recipientType: 'official' }],
    ['the shoot-out', { matchPhase: 'shootout' }],
  ])('does not pair a caution with one for %s', (_description, overrides) => {
    const events = [buildCard('yellow', 60), buildCard('yellow', 900, overrides)]
    expect(resolveTypes(events)).toEqual(['yellow', 'yellow'])
  })

  test.each([
    ['on the bench', { recipientType: 'substitute' }],
    ['in a break', { matchPhase: 'break' }],
    ['after the final whistle', { matchPhase: 'fullTime' }],
  ])('pairs a caution with one shown %s', (_description, overrides) => {
    const events = [buildCard('yellow', 60), buildCard('yellow', 900, overrides)]
    expect(resolveTypes(events)).toEqual(['yellow', 'secondYellowRed'])
  })

  test('never pairs cautions without a number', () => {
    const events = [60, 900].map((sec) => buildCard('yellow', sec, { playerNumber: null }))
    expect(resolveTypes(events)).toEqual(['yellow', 'yellow'])
  })

  test('pairs two cautions within the shoot-out', () => {
    const events = [60, 60].map((sec) => buildCard('yellow', sec, { matchPhase: 'shootout' }))
    expect(resolveTypes(events)).toEqual(['yellow', 'secondYellowRed'])
  })

  test('corrects the second caution when the first is deleted', () => {
    const events = [buildCard('yellow', 60, { deleted: true }), buildCard('yellow', 900)]
    expect(resolveTypes(events)).toEqual(['yellow'])
  })

  test('keeps a straight red card after a caution', () => {
    expect(resolveTypes([buildCard('yellow', 60), buildCard('red', 90)])).toEqual(['yellow', 'red'])
  })

  test('does not send a player off twice', () => {
    const events = [buildCard('yellow', 60), buildCard('red', 90), buildCard('yellow', 900)]
    expect(resolveTypes(events)).toEqual(['yellow', 'red', 'yellow'])
  })

  test('treats a sin bin 61 s after a yellow card as a second caution', () => {
    const events = [buildCard('yellow', 60), buildCard('sinBin', 121)]
    expect(resolveTypes(events)).toEqual(['yellow', 'secondYellowRed'])
  })

  test.each([
    ['yellow', 'sinBin'],
    ['sinBin', 'yellow'],
  ])('treats %s and %s 60 s apart as one caution', (firstType, secondType) => {
    const events = [buildCard(firstType, 60), buildCard(secondType, 120)]
    expect(resolveTypes(events)).toEqual([firstType, secondType])
  })

  test('joins a sin bin to one yellow card only', () => {
    const events = [buildCard('sinBin', 60), buildCard('yellow', 70), buildCard('yellow', 80)]
    expect(resolveTypes(events)).toEqual(['sinBin', 'yellow', 'secondYellowRed'])
  })

  test('ignores sin bins when sinBinCountsAsCaution is false', () => {
    const events = [buildCard('yellow', 60), buildCard('sinBin', 900)]
    const preset = buildPreset({ sinBinCountsAsCaution: false })
    expect(resolveTypes(events, preset)).toEqual(['yellow', 'sinBin'])
  })
})

describe('getDisciplineTotals', () => {
  const getHomeTotals = (events) => getDisciplineTotals(events, PRESET).home

  test('counts a second caution as one more caution and one sending-off', () => {
    const totals = getHomeTotals([buildCard('yellow', 60), buildCard('yellow', 900)])
    expect(totals).toMatchObject({ cautionCount: 2, sendingOffCount: 1 })
  })

  test('counts a yellow card with its sin bin as one caution', () => {
    const totals = getHomeTotals([buildCard('yellow', 60), buildCard('sinBin', 70)])
    expect(totals).toMatchObject({ cautionCount: 1, sinBinCount: 1 })
  })

  test('counts the red card shown for a second caution as the same sending-off', () => {
    const events = [buildCard('yellow', 60), buildCard('yellow', 900), buildCard('red', 905)]
    expect(getHomeTotals(events).sendingOffCount).toBe(1)
  })

  test('counts the cards of officials separately', () => {
    const events = ['yellow', 'red'].map((type) => buildEvent({ type, recipientType: 'official' }))
    expect(getHomeTotals(events)).toEqual({
      cautionCount: 0,
      sendingOffCount: 0,
      sinBinCount: 0,
      officialCautionCount: 1,
      officialSendingOffCount: 1,
    })
  })
})

test('takes the offence of a caution from its sin bin when the yellow card has none', () => {
  const events = [buildCard('yellow', 60), buildCard('sinBin', 70, { offence: 'dissent' })]
  expect(getCautions(events, PRESET)).toMatchObject([{ offence: 'dissent' }])
})
