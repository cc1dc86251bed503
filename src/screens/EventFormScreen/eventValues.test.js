import { buildEvent, buildMatch, buildPeriod } from '../../../test/matchBuilders'
import { createEventFormSchema, getEventValues, getNameForNumber } from './eventValues'

const SQUAD = [
  { side: 'home', number: 9, name: 'Okafor' },
  { side: 'away', number: 9, name: 'Brandt' },
]

function submitForm(changes, { event, match = buildMatch() } = {}) {
  const schema = createEventFormSchema(match, event, (key) => key)
  const { data, error } = schema.safeParse({ ...getEventValues(match, event), ...changes })
  return { fields: data, errors: error?.issues.map(({ message }) => message) }
}

describe('minute', () => {
  test.each([
    ['1', 0, 59],
    ['45', 0, 2699],
    ['45+2', 0, 2819],
    ['45 + 2′', 0, 2819],
    ['４５＋２', 0, 2819],
    ['٤٥+٢', 0, 2819],
    ['46', 1, 59],
    ['90+1', 1, 2759],
  ])('reads %s as period %d, second %d', (minute, periodIndex, clockSec) => {
    expect(submitForm({ minute }).fields).toMatchObject({ periodIndex, clockSec })
  })

  test.each([
    ['', 'format'],
    ['12:30', 'format'],
    ['45+', 'format'],
    ['0', 'range'],
    ['91', 'range'],
    ['30+2', 'addedTime'],
  ])('rejects %p with the %s error', (minute, errorKey) => {
    expect(submitForm({ minute }).errors).toEqual([`eventForm.errors.minute.${errorKey}`])
  })

  test('accepts a minute of extra time when it was played', () => {
    const match = buildMatch({ periods: [0, 1, 2, 3].map((index) => buildPeriod(index)) })

    expect(submitForm({ minute: '106' }, { match }).fields.periodIndex).toBe(3)
  })

  test('keeps the recorded second when another field changes', () => {
    const event = buildEvent({ clockSec: 2765 })

    expect(submitForm({ isPenalty: true }, { event }).fields.clockSec).toBe(2765)
  })

  test('keeps the recorded second when the same minute is typed differently', () => {
    const event = buildEvent({ clockSec: 2765 })

    expect(submitForm({ minute: '45 + 2' }, { event }).fields.clockSec).toBe(2765)
  })

  test('needs no minute for a card at half-time', () => {
    expect(submitForm({ type: 'yellow', phase: 'break:0' }).fields).toMatchObject({
      matchPhase: 'break',
      periodIndex: 0,
      clockSec: 2700,
    })
  })
})

describe('fields of another type', () => {
  test('clears the penalty mark when a goal becomes a caution', () => {
    const event = buildEvent({ isPenalty: true })

    expect(submitForm({ type: 'yellow' }, { event }).fields.isPenalty).toBe(false)
  })

  test('clears a cautionable offence when a caution becomes a sending-off', () => {
    const event = buildEvent({ type: 'yellow', offence: 'dissent' })

    expect(submitForm({ type: 'red' }, { event }).fields.offence).toBeNull()
  })

  test('ignores an invalid number in a hidden field', () => {
    expect(submitForm({ minute: '5', playerInNumber: 'x' }).fields.playerInNumber).toBeNull()
  })
})

test('rejects a substitution of a player for the same player', () => {
  const changes = { type: 'sub', minute: '60', playerNumber: '7', playerInNumber: '7' }

  expect(submitForm(changes).errors).toEqual(['eventForm.errors.samePlayer'])
})

test('reports an invalid number and an invalid minute together', () => {
  expect(submitForm({ minute: '', playerNumber: '0' }).errors).toEqual([
    'eventForm.errors.number',
    'eventForm.errors.minute.format',
  ])
})

describe('getNameForNumber', () => {
  test('fills a blank name from the squad', () => {
    expect(getNameForNumber({ side: 'home', numberText: '9', name: '' }, SQUAD)).toBe('Okafor')
  })

  test('replaces a name from the other squad', () => {
    expect(getNameForNumber({ side: 'away', numberText: '9', name: 'Okafor' }, SQUAD)).toBe(
      'Brandt',
    )
  })

  test('keeps a typed name', () => {
    expect(getNameForNumber({ side: 'home', numberText: '9', name: 'Reid' }, SQUAD)).toBe('Reid')
  })
})
