import { expect, test } from '@playwright/test'

import { buildPreset } from '../matchBuilders'
import { openPreview } from './preview'

let preview

test.beforeEach(async ({ page }) => {
  preview = await openPreview(page)
})

test.afterEach(() => {
  expect(preview.consoleProblems).toEqual([])
})

async function importHomeSquad(text) {
  await preview.phone.getByTestId('team-tile-home').click()
  await preview.tapPhone('Import')
  await preview.phone.getByRole('textbox', { name: 'Team sheet' }).fill(text)
  await preview.tapPhone('Preview')
  await preview.phone.getByTestId('import-confirm').click()
  await expect(preview.phone.getByTestId('import-confirm')).toBeHidden()
}

/** Runs in the page. The list accepts a drag once it has measured its rows and positioned each. */
function isRowPositioned(handle) {
  let ancestor = handle
  while (getComputedStyle(ancestor).position !== 'absolute') ancestor = ancestor.parentElement
  return ancestor.querySelectorAll('[data-testid="player-handle"]').length === 1
}

async function saveFromTeamScreen() {
  await preview.phone.getByTestId('team-done').click()
  await preview.tapPhone('Save')
}

test('a new preset with a two-colour kit reaches the watch', async () => {
  const { phone, watch, tapPhone } = preview
  await preview.reset({ subscription: 'free' })
  await tapPhone('Presets')
  await tapPhone('New preset')
  await phone.getByRole('textbox', { name: 'Preset name' }).fill('County Cup')
  await phone.getByTestId('team-tile-home').click()
  await phone.getByTestId('team-kit').click()
  await phone.getByTestId('second-color').getByLabel('Pink').click()
  await phone.getByTestId('kit-done').click()
  await saveFromTeamScreen()

  const watchRow = watch.getByRole('button', { name: /County Cup/ })
  await expect(watchRow.locator('[fill="#F58FC0"]')).toBeVisible()
  await expect(phone.getByText('On your watch', { exact: true })).toBeVisible()
})

test('dragging a player changes the saved order', async ({ page }) => {
  const { phone, tapPhone } = preview
  await preview.reset({ presets: [buildPreset()] })
  await tapPhone('Presets')
  await phone.getByTestId('preset-card').click()
  await importHomeSquad('1 Ana Costa\n7 Sam Reid\n9 Kim Berg')

  const handles = phone.getByTestId('player-handle')
  await expect.poll(() => handles.first().evaluate(isRowPositioned)).toBe(true)
  await handles.first().hover()
  const { x, y, width, height } = await handles.last().boundingBox()
  await page.mouse.down()
  await expect(async () => {
    await page.mouse.move(x + width / 2, y + height - 4)
    await page.mouse.move(x + width / 2, y + height, { steps: 4 })
    expect((await handles.last().boundingBox()).y).toBeLessThan(y - height / 2)
  }).toPass()
  await page.mouse.up()
  await saveFromTeamScreen()
  await phone.getByTestId('preset-card').click()
  await phone.getByTestId('team-tile-home').click()

  await expect(phone.getByTestId('player-row')).toHaveText([/Sam Reid/, /Kim Berg/, /Ana Costa/])
})
