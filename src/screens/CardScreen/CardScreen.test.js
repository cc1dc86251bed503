import { act, screen, within } from '@testing-library/react-native'

import { buildEvent, buildMatch } from '../../../test/matchBuilders'
import { launchPhone, tapTestId } from '../../../test/phoneActions'

const MATCH = buildMatch({ events: [buildEvent({ playerNumber: 9, playerName: 'Okafor' })] })

async function openCard() {
  const { environment } = await launchPhone({ matches: [MATCH] })
  await tapTestId('match-match-1')
  await tapTestId('open-card')
  return environment.phone
}

function getPreview() {
  return within(screen.getByTestId('card-preview'))
}

test('shows the score by default', async () => {
  await openCard()
  expect(getPreview().getByText('1–0')).toBeOnTheScreen()
})

test('omits player names by default', async () => {
  await openCard()
  expect(getPreview().queryByText('Okafor')).toBeNull()
})

test('shows the scorers once they are switched on', async () => {
  await openCard()
  await tapTestId('card-names-switch')
  expect(getPreview().getByText('Okafor')).toBeOnTheScreen()
})

test('hiding the score also hides the scorers', async () => {
  await openCard()
  await tapTestId('card-names-switch')
  await tapTestId('card-score-switch')
  expect(getPreview().queryByText(/1–0|Okafor/)).toBeNull()
})

test('shares a 1080 × 1920 PNG named after the date and the teams', async () => {
  const { share } = await openCard()
  await tapTestId('share-card')
  expect(share.sharedFiles).toEqual([
    {
      name: '2027-01-09_Riverside_Oakfield.png',
      mimeType: 'image/png',
      text: '{"width":1080,"height":1920}',
    },
  ])
})

test.each([
  ['viewCapture', /^The card could not be created/],
  ['share', /^The card could not be shared/],
])('explains a failure of the %s service', async (serviceName, expected) => {
  const services = await openCard()
  services[serviceName].isFailing = true
  await tapTestId('share-card')
  expect(screen.getByText(expected)).toBeOnTheScreen()
})

test('explains a missing heatmap when the workout cannot be read', async () => {
  const { environment } = await launchPhone({ matches: [{ ...MATCH, workout: {} }] })
  await tapTestId('match-match-1')
  environment.phone.files.faults.isReadFailing = true
  await tapTestId('open-card')
  expect(screen.getByText(/^Your workout could not be read/)).toBeOnTheScreen()
})

test('locks when the subscription lapses', async () => {
  const { billing } = await openCard()
  await act(async () => billing.setSubscription('expired'))
  expect(screen.getByText('Social cards need a subscription')).toBeOnTheScreen()
})
