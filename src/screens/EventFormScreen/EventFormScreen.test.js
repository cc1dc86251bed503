import { screen } from '@testing-library/react-native'

import { buildEvent, buildMatch, buildPresetSnapshot } from '../../../test/matchBuilders'
import { launchPhone, tapLabel, tapTestId, typeText } from '../../../test/phoneActions'

const presetSnapshot = buildPresetSnapshot({
  squad: [
    { side: 'home', number: 9, name: 'Okafor' },
    { side: 'away', number: 9, name: 'Brandt' },
  ],
})

async function openForm(overrides, testId) {
  const apps = await launchPhone({ matches: [buildMatch({ presetSnapshot, ...overrides })] })
  await tapTestId('match-match-1')
  await tapTestId(testId)
  return apps
}

const openNewEvent = (overrides) => openForm(overrides, 'add-event')
const openGoal = (goalOverrides) =>
  openForm({ events: [buildEvent({ id: 'goal-1', ...goalOverrides })] }, 'event-goal-1')

test('adds a goal in added time', async () => {
  await openNewEvent()

  await tapLabel('Oakfield')
  await typeText('Minute', '45+2')
  await tapLabel('Save')

  expect(screen.getByLabelText('45+2′, Oakfield, Goal, 0–1')).toBeOnTheScreen()
})

test('records the score when a card is added to a match without one', async () => {
  await openNewEvent({ isScoreRecorded: false })

  await tapLabel('Caution')
  await tapLabel('Half-time')
  await tapLabel('Save')

  expect(screen.getByTestId('match-score')).toHaveTextContent('0–0')
})

test('counts an own goal for the other team', async () => {
  await openGoal()

  await tapLabel(/^Own goal/)
  await tapLabel('Save')

  expect(screen.getByTestId('match-score')).toHaveTextContent('0–1')
})

test('fills the name from the squad when a number is typed', async () => {
  await openNewEvent()

  await typeText('Player, Number', '9')

  expect(screen.getByLabelText('Player, Name')).toHaveDisplayValue('Okafor')
})

test('takes the name from the other squad when the team changes', async () => {
  await openGoal({ playerNumber: 9, playerName: 'Okafor' })

  await tapLabel('Oakfield')

  expect(screen.getByLabelText('Player, Name')).toHaveDisplayValue('Brandt')
})

test('fills the number when a player is chosen from the squad', async () => {
  await openNewEvent()

  await tapLabel('Choose from the squad')
  await tapLabel('9 Okafor')

  expect(screen.getByLabelText('Player, Number')).toHaveDisplayValue('9')
})

test('explains a minute that was not played', async () => {
  await openNewEvent()

  await typeText('Minute', '95')
  await tapLabel('Save')

  expect(screen.getByText('Enter a minute from 1 to 90, or 90+2 for added time')).toBeOnTheScreen()
})

describe('in a match abandoned at 67′', () => {
  const abandonment = { periodIndex: 1, clockSec: 1300, matchPhase: 'play', reason: '' }

  test.each(['68', '90+1', '95'])('refuses minute %s', async (minute) => {
    await openNewEvent({ abandonment })

    await typeText('Minute', minute)
    await tapLabel('Save')

    expect(screen.getByText('Match abandoned at 67′')).toBeOnTheScreen()
  })

  test('accepts minute 67', async () => {
    await openNewEvent({ abandonment })

    await typeText('Minute', '67')
    await tapLabel('Save')

    expect(screen.getByTestId('match-score')).toHaveTextContent('1–0')
  })
})

test('asks before discarding a change', async () => {
  await openGoal()

  await tapLabel('Penalty')
  await tapLabel('Back')

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
})

test('keeps the typed values when saving fails', async () => {
  const { environment } = await openNewEvent()
  environment.phone.files.faults.isDiskFull = true

  await typeText('Minute', '12')
  await tapLabel('Save')

  expect(screen.getByLabelText('Minute')).toHaveDisplayValue('12')
})

test('lowers the score when a goal is deleted', async () => {
  await openGoal()

  await tapLabel('Delete event')
  await tapLabel('Delete')

  expect(screen.getByTestId('match-score')).toHaveTextContent('0–0')
})
