import { expect, test } from '@playwright/test'

import { openPreview } from './preview'
import { createWatchDriver } from './watchDriver'

let preview
let watch

function pressPanelButton(groupName, buttonName) {
  return preview.page
    .getByRole('group', { name: groupName, exact: true })
    .getByRole('button', { name: buttonName, exact: true })
    .click()
}

function skipMinutes(minutes) {
  return preview.skipSeconds(minutes * 60)
}

function tapPhoneId(testId) {
  return preview.phone.getByTestId(testId).click()
}

function fillField(name, text) {
  return preview.phone.getByRole('textbox', { name, exact: true }).fill(text)
}

async function enterTeam(side, name, teamSheet) {
  await tapPhoneId(`team-tile-${side}`)
  await fillField('Team name', name)
  if (teamSheet) {
    await preview.tapPhone('Import')
    await fillField('Team sheet', teamSheet)
    await preview.tapPhone('Preview')
    await tapPhoneId('import-confirm')
    await expect(preview.phone.getByTestId('import-confirm')).toBeHidden()
  }
  await tapPhoneId('team-done')
}

function selectWatchPreset(name) {
  return preview.watch.getByRole('button', { name }).click()
}

/** Starts the next period, lets `minutes` pass and ends it. */
async function playPeriodWithoutEvents(minutes) {
  await watch.holdById('start-period')
  await skipMinutes(minutes)
  await watch.endPeriod()
}

/**
 * Shares the report of the match whose list row contains `rowText`, after entering `fields`
 * ({ label: text }). Returns the text of the shared document, with single spaces.
 */
async function shareReport(rowText, fields) {
  const { page, phone, tapPhone, evaluateEnvironment } = preview
  await phone.getByTestId('match-list').getByText(rowText).click()
  await tapPhoneId('open-report')
  for (const [name, text] of Object.entries(fields)) await fillField(name, text)
  await tapPhoneId('preview-report')
  await tapPhoneId('share-report')
  await pressPanelButton('File', 'Dismiss')
  await tapPhone('Close')
  await tapPhone('Back')

  const reportPage = await page.context().newPage()
  await reportPage.setContent(
    await evaluateEnvironment((fakes) => fakes.phone.share.sharedFiles.at(-1).text),
  )
  const text = await reportPage.locator('body').innerText()
  await reportPage.close()
  return text.replace(/\p{Cf}/gu, '').replace(/\s+/g, ' ')
}

test('a new user referees three matches and shares their reports', async ({ page }) => {
  preview = await openPreview(page)
  watch = createWatchDriver(preview)
  const { phone, tapPhone } = preview
  const { getById, tapById, holdById, recordEvent, endPeriod, recordKicks } = watch

  await test.step('first launch', async () => {
    await pressPanelButton('Start again as', 'New free user')
    await tapPhone('Skip')
    await expect(phone.getByText('No matches yet — start one on your watch.')).toBeVisible()
  })

  await test.step('a league preset with pasted squads', async () => {
    await tapPhone('Presets')
    await tapPhone('New preset')
    await fillField('Preset name', 'Division Two')
    await enterTeam('home', 'Dog & Duck', '7 Sam Reid\n9 Kim Berg')
    await enterTeam('away', 'Old Mill', '4. Mo Farouk (c)\nKofi Mensah 8')
    await tapPhone('Save')
    await expect(phone.getByTestId('preset-card')).toHaveCount(1)
  })

  await test.step('a cup preset with extra time and a shoot-out', async () => {
    await tapPhone('New preset')
    await fillField('Preset name', 'County Cup')
    await enterTeam('home', 'Riverside')
    await enterTeam('away', 'Oakfield')
    await tapPhone('Extra time')
    await tapPhone('Penalty shoot-out')
    await tapPhone('Save')
    await tapPhone('Matches')
  })

  await test.step('7-a-side: the first quarter as a free user', async () => {
    await tapById('quick-match', 'permission-continue', 'open-format', 'format-periods')
    await tapById('format-period-length', 'choice-12', 'format-team-size', 'choice-7', 'back')
    await holdById('kickoff')
    await skipMinutes(12)
    await tapById('team-home')
    await expect(getById('event-type-screen')).toBeHidden()
    await endPeriod()
  })

  await test.step('7-a-side: a trial unlocks events from the second quarter', async () => {
    await phone.getByRole('button', { name: 'See plans' }).click()
    await tapPhone('Start free trial')
    await holdById('start-period')
    await skipMinutes(3)
    await recordEvent('home', 'goal', 9)
    await recordEvent('away', 'red', 3)
    await expect(getById('player-count-away')).toHaveText('6')
    await skipMinutes(9)
    await endPeriod()
    await playPeriodWithoutEvents(12)
    await playPeriodWithoutEvents(12)
    await holdById('finish')
    await tapById('summary-done')
  })

  await test.step('league match: a goal and two sin bins', async () => {
    await selectWatchPreset('Division Two')
    await tapById('crown-hint-done')
    await holdById('kickoff')
    await skipMinutes(8)
    await recordEvent('home', 'goal', 9)
    await skipMinutes(10)
    await recordEvent('away', 'sinBin', 4)
    await skipMinutes(5)
    await recordEvent('away', 'sinBin', 8)
    await expect(getById('player-count-away')).toHaveText('9')
    await skipMinutes(6)
    await expect(getById('player-count-away')).toHaveText('10')
    await skipMinutes(16)
    await endPeriod()
    await playPeriodWithoutEvents(45)
    await holdById('finish')
    await tapById('summary-done')
  })

  await test.step('cup tie: level after extra time, with Bluetooth off', async () => {
    await pressPanelButton('Bluetooth', 'Off')
    await selectWatchPreset('County Cup')
    await holdById('kickoff')
    await skipMinutes(45)
    await endPeriod()
    for (const minutes of [45, 15, 15]) await playPeriodWithoutEvents(minutes)
  })

  await test.step('cup tie: the shoot-out', async () => {
    await holdById('start-shootout')
    await tapById('choose-home')
    await recordKicks('11 01 11 01')
    await holdById('finish')
    await expect(getById('transfer-status')).toHaveText('Waiting for your phone')
  })

  await test.step('cup tie: the match arrives when Bluetooth is on', async () => {
    await expect(phone.getByTestId('match-list')).not.toContainText('Riverside')
    await pressPanelButton('Bluetooth', 'On')
    await expect(phone.getByTestId('match-list')).toContainText('Riverside')
  })

  await test.step('the 7-a-side report', async () => {
    const report = await shareReport('Quick match', {
      'Home team': 'Hilltop',
      'Away team': 'Park Lions',
      Referee: 'Pat Quinn',
    })
    expect(report).toContain('16′ No. 9 1–0')
    expect(report).toContain('16′ No. 3')
    expect(report).toContain('Winner Hilltop')
  })

  await test.step('the league report', async () => {
    const report = await shareReport('Division Two', { Venue: 'Hackney Marshes' })
    expect(report).toContain('Venue Hackney Marshes Referee Pat Quinn')
    expect(report).toContain('9′ 9 Kim Berg 1–0')
    expect(report).toContain('19′ 4 Mo Farouk 10 min 24′ 8 Kofi Mensah 10 min')
  })

  await test.step('the cup report', async () => {
    const report = await shareReport('County Cup', { Venue: 'Riverside Rec' })
    expect(report).toContain('End of extra time 0–0 Penalty shoot-out 2–4 Winner Oakfield')
  })

  expect(preview.consoleProblems).toEqual([])
})
