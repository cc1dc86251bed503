import { expect, test } from '@playwright/test'

import { openPreview } from './preview'

const TRIAL_SEC = 7 * 24 * 60 * 60

test('past matches unlock with a trial and lock again when it expires', async ({ page }) => {
  const { phone, reset, tapPhone, skipSeconds, consoleProblems } = await openPreview(page)
  const earlierMatch = phone.getByTestId('match-sample-1')

  await test.step('a free user sees only the latest match', async () => {
    await reset({ subscription: 'free', sampleMatchCount: 3 })
    await expect(phone.getByTestId('match-sample-0')).toBeVisible()
    await expect(earlierMatch).toBeHidden()
  })

  await test.step('the trial returns to the full list', async () => {
    await phone.getByText('2 earlier matches').click()
    await tapPhone('Start free trial')
    await expect(earlierMatch).toBeVisible()
  })

  await test.step('expiry locks the earlier matches and deletes none', async () => {
    await skipSeconds(TRIAL_SEC)
    await expect(earlierMatch).toBeHidden()
    await expect(phone.getByText('2 earlier matches')).toBeVisible()
  })

  expect(consoleProblems).toEqual([])
})
