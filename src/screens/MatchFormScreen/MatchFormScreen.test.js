import { screen } from '@testing-library/react-native'

import { buildKicks, buildMatch } from '../../../test/matchBuilders'
import { launchPhone, tapLabel, tapTestId, typeText } from '../../../test/phoneActions'

async function openForm(overrides, options) {
  await launchPhone({ matches: [buildMatch(overrides)], ...options })
  await tapTestId('match-match-1')
  await tapTestId('edit-match')
}

test('shows an edited team name in the list', async () => {
  await openForm()

  await typeText('Home team', 'Hornets')
  await tapLabel('Save')
  await tapLabel('Back')

  expect(screen.getByTestId('match-match-1')).toHaveAccessibleName(/^Hornets 0/)
})

test('shows saved notes with the match', async () => {
  await openForm()

  await typeText('Notes', 'Late kick-off')
  await tapLabel('Save')

  expect(screen.getByText('Late kick-off')).toBeOnTheScreen()
})

test('explains a team name that is too long', async () => {
  await openForm()

  await typeText('Home team', 'x'.repeat(61))
  await tapLabel('Save')

  expect(screen.getByText('Use at most 60 characters')).toBeOnTheScreen()
})

test('adds a missed kick that decides the shoot-out', async () => {
  await openForm({ kicks: buildKicks('10 10 1') })

  await tapLabel('Add a kick')
  await tapTestId('kick-5')
  await tapLabel('Save')

  expect(screen.getByText('3–0 on penalties')).toBeOnTheScreen()
})

test('removes the last kick', async () => {
  await openForm({ kicks: buildKicks('10 10 1') })

  await tapLabel('Remove the last kick')
  await tapLabel('Save')

  expect(screen.getByText('2–0 on penalties')).toBeOnTheScreen()
})

test('explains that kicks follow the deciding kick', async () => {
  await openForm({ kicks: buildKicks('10 10 11 1') })

  await tapTestId('kick-5')

  expect(screen.getByText(/The shoot-out is decided at kick 6/)).toBeOnTheScreen()
})

test('repeats that explanation in a toast when the save is refused', async () => {
  await openForm({ kicks: buildKicks('10 10 11 1') })

  await tapTestId('kick-5')
  await tapLabel('Save')

  expect(screen.getAllByText(/The shoot-out is decided at kick 6/)).toHaveLength(2)
})

test('starts with the shoot-out when it is opened from the kicks', async () => {
  await launchPhone({ matches: [buildMatch({ kicks: buildKicks('10 10 10') })] })
  await tapTestId('match-match-1')

  await tapTestId('shootout-kicks')

  expect(screen.getAllByRole('heading')[1]).toHaveTextContent('Penalty shoot-out')
})

test('offers a free user no shoot-out kicks', async () => {
  await openForm({}, { subscription: 'free' })

  expect(screen.queryByLabelText('Add a kick')).toBeNull()
})
