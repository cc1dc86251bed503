import { expect, test } from '@playwright/test'

import { loadScenes, showScene } from '../../scripts/screenshots/loadScenes'
import { LONG_USER_NAMES } from '../../scripts/screenshots/scenes/watchSetup'
import { LANGUAGE_NAMES } from '../../src/i18n/languages'
import { findTextFaults } from './findTextFaults'
import { openPreview } from './preview'

const SMALLEST_WATCH_SIZE = 192
const PRESS_START_MS = 100
const LONG_PRESS_MS = 1000
const SCENES_TIMEOUT_MS = 900_000

/** Opens the preview with a tap and a long press that wait for neither frames nor timers. */
async function openFastPreview(page) {
  await page.clock.install()
  const preview = await openPreview(page)
  async function longPress(locator) {
    await locator.hover()
    await page.mouse.down()
    // Pressable starts the timer of the long press only after a short delay.
    await page.clock.fastForward(PRESS_START_MS)
    await page.clock.fastForward(LONG_PRESS_MS)
    await page.mouse.up()
  }
  return { ...preview, longPress, tapElement: (locator) => locator.dispatchEvent('click') }
}

/** The watch follows its device language, on the storage error screens too. */
function setWatchLanguage(page, language) {
  return page.evaluate((languageCode) => {
    const controller = globalThis.previewController
    controller.getState().environment.watch.locale.getLanguageCodes = () => [languageCode]
    // Closing the phone app saves rendering it in each language.
    controller.update({ phoneServices: null })
  }, language)
}

test('no watch text is cut off in any language on the smallest round screen', async ({ page }) => {
  test.setTimeout(SCENES_TIMEOUT_MS)
  const preview = await openFastPreview(page)
  await page.evaluate(
    (size) => globalThis.previewController.setWatchScreen(size, true),
    SMALLEST_WATCH_SIZE,
  )
  const screenElement = await preview.watch.elementHandle()
  const faults = []

  for (const scene of loadScenes().filter(({ device }) => device === 'watch')) {
    await test.step(scene.name, async () => {
      await showScene(preview, scene, 'en')
      for (const language of Object.keys(LANGUAGE_NAMES)) {
        await setWatchLanguage(page, language)
        await scene.showNotice?.(preview)
        const sceneFaults = await screenElement.evaluate(findTextFaults, LONG_USER_NAMES)
        faults.push(...sceneFaults.map((fault) => `${scene.name} ${language}: ${fault}`))
      }
    })
  }

  expect(faults).toEqual([])
})

test.describe('the check finds a text that', () => {
  const FAULTY_LAYOUTS = {
    'is truncated': '<p style="width:30px;overflow:hidden;text-overflow:ellipsis">Penalties</p>',
    'overflows its box':
      '<div style="width:30px;background:grey;display:flex"><p>Penalties</p></div>',
    'breaks inside a word': '<p style="width:50px;overflow-wrap:break-word">Penalties</p>',
    'leaves the screen': '<p style="position:absolute;top:0;margin:0">Penalties</p>',
    'overlaps another text or an icon': '<p>Penalties</p><p style="position:absolute">Finish</p>',
  }

  for (const [fault, html] of Object.entries(FAULTY_LAYOUTS)) {
    test(fault, async ({ page }) => {
      await page.setContent(
        `<main style="position:relative;width:192px;height:192px;display:grid;place-items:center">${html}</main>`,
      )
      const faults = await page.locator('main').evaluate(findTextFaults)
      expect(faults).toContain(`"Penalties" ${fault}`)
    })
  }
})
