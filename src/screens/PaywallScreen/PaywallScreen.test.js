import { screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { launchPhone, tapLabel, tapTestId } from '../../../test/phoneActions'
import { advanceTime } from '../../../test/renderApps'

async function openPaywall({ subscription = 'free', storeBehavior = 'normal' } = {}) {
  const { environment } = await launchPhone({ subscription })
  const { billing } = environment.phone
  billing.setStoreBehavior(storeBehavior)
  await tapTestId('tab-settings')
  await tapTestId('settings-subscribe')
  return billing
}

test('shows both plans with the store’s prices and the trial', async () => {
  await openPaywall()
  expect(screen.getByLabelText('Yearly, £19.99 a year, 7 days free')).toBeChecked()
  expect(screen.getByLabelText('Monthly, £2.99 a month, 7 days free')).not.toBeChecked()
})

test('offers no trial to a user who has had one', async () => {
  await openPaywall({ subscription: 'expired' })
  expect(screen.getByLabelText('Subscribe')).toBeOnTheScreen()
  expect(screen.queryByText('7 days free')).toBeNull()
})

test('purchases the selected plan', async () => {
  const billing = await openPaywall()
  await tapLabel('Monthly, £2.99 a month, 7 days free')
  await tapLabel('Start free trial')
  expect(await billing.getEntitlement()).toMatchObject({ active: true, plan: 'monthly' })
})

test('returns to the previous screen after a purchase', async () => {
  await openPaywall()
  await tapLabel('Start free trial')
  expect(screen.getByText('Manage subscription')).toBeOnTheScreen()
})

test.each([
  ['pending', /awaiting approval/],
  ['cancelled', /Purchase cancelled/],
  ['refused', /The store refused/],
  ['offline', /cannot be reached/],
])('explains a purchase that is %s', async (storeBehavior, expectedMessage) => {
  const billing = await openPaywall()
  billing.setStoreBehavior(storeBehavior)
  await tapLabel('Start free trial')
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
})

test('says that it is waiting when the store is slow', async () => {
  await openPaywall({ storeBehavior: 'slow' })
  await advanceTime(1500)
  expect(screen.getByText('Still waiting for the store…')).toBeOnTheScreen()
})

test('loads the plans on retry once the store is reachable', async () => {
  const billing = await openPaywall({ storeBehavior: 'offline' })
  billing.setStoreBehavior('normal')
  await tapLabel('Try again')
  expect(screen.getByText('£19.99 a year')).toBeOnTheScreen()
})

test('leaves the user free when there is nothing to restore', async () => {
  await openPaywall()
  await tapLabel('Restore')
  expect(screen.getByText('No subscription was found for this store account.')).toBeOnTheScreen()
})

test('announces the result of a request to the screen reader', async () => {
  await openPaywall()
  await tapLabel('Restore')
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'No subscription was found for this store account.',
  )
})

test('opens the privacy page in the app', async () => {
  await openPaywall()
  await tapLabel('Privacy')
  expect(screen.getByText('What is stored')).toBeOnTheScreen()
})
