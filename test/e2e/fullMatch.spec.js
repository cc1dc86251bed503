import { expect, test } from '@playwright/test'

import { buildPreset } from '../matchBuilders'
import { openPreview } from './preview'
import { createWatchDriver } from './watchDriver'

test('a cup tie goes from the kickoff to sudden death and arrives on the phone', async ({
  page,
}) => {
  const preview = await openPreview(page)
  const { getById, tapById, holdById, recordEvent, endPeriod, recordKicks, turnCrown } =
    createWatchDriver(preview)
  const skipMinutes = (minutes) => preview.skipSeconds(minutes * 60)
  await preview.reset({ presets: [buildPreset()] })

  await test.step('toss and kickoff', async () => {
    await tapById('preset-preset-1', 'crown-hint-done', 'coin-toss', 'choose-away', 'choose-home')
    await holdById('kickoff')
    await expect(getById('status-line')).toContainText('1st')
  })

  await test.step('first half', async () => {
    await skipMinutes(12)
    await recordEvent('home', 'goal', 9)
    await recordEvent('away', 'yellow', 4)
    await holdById('pause')
    await preview.skipSeconds(90)
    await holdById('pause')
    await skipMinutes(32)
    await expect(getById('status-line')).toHaveText('Added 2 min')
    await holdById('open-controls')
    await expect(getById('next-kickoff')).toHaveText('Oakfield kick off')
  })

  await test.step('second half', async () => {
    await skipMinutes(15)
    await holdById('start-period')
    await skipMinutes(20)
    await recordEvent('away', 'yellow', 4)
    await tapById('sending-off-confirm')
    await expect(getById('player-count-away')).toHaveText('10')
    await turnCrown(3, -3, 3)
    await expect(getById('score-away')).toHaveText('1')
    await skipMinutes(25)
    await endPeriod()
  })

  await test.step('extra time', async () => {
    await holdById('start-period')
    await skipMinutes(15)
    await endPeriod()
    await holdById('start-period')
    await skipMinutes(15)
    await endPeriod()
  })

  await test.step('shoot-out', async () => {
    await holdById('start-shootout')
    await tapById('choose-home')
    await recordKicks('11 11 11 11 11')
    await expect(getById('shootout-status')).toHaveText('Sudden death')
    await recordKicks('10')
    await expect(getById('shootout-winner')).toHaveText('Riverside win')
    await holdById('finish')
  })

  await test.step('transfer', async () => {
    await expect(getById('summary-shootout')).toHaveText('6–5 on penalties')
    await expect(getById('transfer-status')).toHaveText('Saved on your phone')
    await expect(preview.phone.getByTestId('match-list')).toContainText(
      /Riverside\s*1 \(6\)\s*Oakfield\s*1 \(5\)/,
    )
    await tapById('summary-done')
    await expect(getById('start-screen')).toBeVisible()
  })

  expect(preview.consoleMessages).toEqual([])
  expect(preview.consoleProblems).toEqual([])
})
