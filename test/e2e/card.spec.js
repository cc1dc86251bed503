import fs from 'node:fs/promises'

import { expect, test } from '@playwright/test'

import { NORMAL_MATCH } from '../reportMatches'
import { openPreview } from './preview'

let preview

test.beforeEach(async ({ page }) => {
  preview = await openPreview(page)
  await preview.reset({ matches: [{ ...NORMAL_MATCH, workout: {} }] })
  await preview.phone.getByTestId(`match-${NORMAL_MATCH.id}`).click()
})

test.afterEach(() => {
  expect(preview.consoleProblems).toEqual([])
})

/** Shares the card from the phone, saves it with the test's output and returns its bytes. */
async function shareCard() {
  const { phone, evaluateEnvironment } = preview
  await phone.getByTestId('open-card').click()
  await phone.getByTestId('share-card').click()
  const getDataUri = () => evaluateEnvironment((fakes) => fakes.phone.share.sharedFiles[0]?.text)
  await expect.poll(getDataUri, { timeout: 60_000 }).toBeDefined()

  const bytes = Buffer.from((await getDataUri()).split(',')[1], 'base64')
  await fs.writeFile(test.info().outputPath('card.png'), bytes)
  return bytes
}

function readPngHeader(bytes) {
  return {
    signature: bytes.toString('ascii', 1, 4),
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
  }
}

test('the shared card is a PNG of 1080 × 1920 pixels', async () => {
  expect(readPngHeader(await shareCard())).toEqual({ signature: 'PNG', width: 1080, height: 1920 })
})

test('a click in the middle of the scrubber seeks into the match', async () => {
  const { phone, tapPhone } = preview
  await phone.getByTestId('open-replay').click()
  await tapPhone('Pause')
  await phone.getByTestId('replay-scrubber').click()

  await expect(phone.getByTestId('replay-score')).toHaveText(/^[12]–1$/)
})

test('the replay plays by itself to the final score', async () => {
  const { phone } = preview
  await phone.getByTestId('open-replay').click()

  await expect(phone.getByLabel('Play again')).toBeVisible({ timeout: 90_000 })
  await expect(phone.getByTestId('replay-score')).toHaveText('3–1')
})
