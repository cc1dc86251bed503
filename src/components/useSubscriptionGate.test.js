import { act, screen } from '@testing-library/react-native'

import { buildMatch } from '../../test/matchBuilders'
import { launchPhone, tapLabel, tapTestId } from '../../test/phoneActions'

const LATEST_MATCH = buildMatch()
const EARLIER_MATCH = buildMatch({ id: 'match-0', startedAt: '2027-01-02T14:00:00.000Z' })

function launchWithSubscription(subscription) {
  return launchPhone({ subscription, matches: [LATEST_MATCH, EARLIER_MATCH] })
}

describe('a purchase returns to', () => {
  test('the match list, with the earlier matches', async () => {
    await launchWithSubscription('free')
    await tapTestId('locked-matches')
    await tapTestId('paywall-purchase')
    expect(screen.getByTestId('match-match-0')).toBeOnTheScreen()
  })

  test('the open match, with its tabs', async () => {
    await launchWithSubscription('free')
    await tapTestId('match-match-1')
    await tapLabel('See plans')
    await tapTestId('paywall-purchase')
    expect(screen.getByTestId('tab-Workout')).toBeOnTheScreen()
  })

  test('the stats, with their charts', async () => {
    await launchWithSubscription('free')
    await tapTestId('tab-stats')
    await tapLabel('See plans')
    await tapTestId('paywall-purchase')
    expect(screen.getByText('Matches by month')).toBeOnTheScreen()
  })

  test.each([
    ['report', 'Preview report'],
    ['card', 'Share card'],
    ['replay', 'Pause'],
  ])('the %s that was open when the subscription lapsed', async (feature, expectedLabel) => {
    const { environment } = await launchWithSubscription('subscribed')
    await tapTestId('match-match-1')
    await tapTestId(`open-${feature}`)
    act(() => environment.phone.billing.setSubscription('expired'))
    await tapLabel('See plans')
    await tapTestId('paywall-purchase')
    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen()
  })
})
