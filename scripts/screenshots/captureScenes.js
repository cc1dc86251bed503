import { expect, test } from '@playwright/test'
import path from 'node:path'

import { openPreview } from '../../test/e2e/preview'
import { writeContactSheets } from './contactSheet'
import { loadScenes, showScene } from './loadScenes'
import { scaleText } from './scaleText'

const { prefix, languages, fontScale, isQuick } = JSON.parse(process.env.SCREENSHOT_OPTIONS)
const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots')
const TRANSITION_MS = 350
const LAYOUT_MS = 120
const SAFE_AREA_INSETS = { top: 24, bottom: 16 }

const PHONE_VARIANTS = [
  { name: '390-light', width: 390, height: 844, colorScheme: 'light', isQuick: true },
  { name: '390-dark', width: 390, height: 844, colorScheme: 'dark' },
  { name: '320-dark', width: 320, height: 640, colorScheme: 'dark', isQuick: true },
  { name: '320-light', width: 320, height: 640, colorScheme: 'light' },
].filter((variant) => !isQuick || variant.isQuick)

const WATCH_VARIANTS = [
  { name: '227-round', size: 227, isRound: true, isQuick: true },
  { name: '192-round', size: 192, isRound: true, isQuick: true },
  { name: '200-square', size: 200, isRound: false },
].filter((variant) => !isQuick || variant.isQuick)

/** Returns an async iterator that shows the scene in each variant and yields the variant's name. */
const showVariants = {
  async *phone(preview, scene, language) {
    for (const [index, { name, width, height, colorScheme }] of PHONE_VARIANTS.entries()) {
      await preview.page.emulateMedia({ colorScheme })
      // A render before the next frame would make useColorScheme miss the change.
      await preview.page.evaluate(() => new Promise(requestAnimationFrame))
      await preview.page.evaluate(
        (phoneSize) => globalThis.previewController.update({ phoneSize }),
        { width, height },
      )
      if (index === 0) await showScene(preview, scene, language)
      await preview.page.waitForTimeout(index === 0 ? TRANSITION_MS : LAYOUT_MS)
      if (fontScale !== 1) await preview.phone.evaluate(scaleText, fontScale)
      yield fontScale === 1 ? name : `${name}-font-${fontScale}`
    }
  },

  async *watch(preview, scene, language) {
    let shownIsRound = null
    for (const { name, size, isRound } of WATCH_VARIANTS) {
      await preview.page.evaluate(
        (screen) => globalThis.previewController.setWatchScreen(...screen),
        [size, isRound],
      )
      // The app reads the screen's shape at launch.
      if (isRound !== shownIsRound) await showScene(preview, scene, language)
      shownIsRound = isRound
      await preview.page.waitForTimeout(LAYOUT_MS)
      yield name
    }
  },
}

async function captureScene(preview, scene, language) {
  const images = []
  for await (const variantName of showVariants[scene.device](preview, scene, language)) {
    const label = `${scene.name}-${variantName}`
    const filePath = path.join(OUTPUT_DIRECTORY, language, `${label}.png`)
    await preview.page.mouse.move(0, 0)
    await preview.page.screenshot({
      path: filePath,
      clip: await preview[scene.device].boundingBox(),
    })
    images.push({ filePath, label })
  }
  return images
}

for (const device of ['phone', 'watch']) {
  const scenes = loadScenes().filter(
    (scene) => scene.device === device && scene.name.startsWith(prefix),
  )

  for (const language of scenes.length > 0 ? languages : []) {
    test(`${scenes.length} ${device} scenes in ${language}`, async ({ page, browser }) => {
      const session = await page.context().newCDPSession(page)
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS })
      const preview = await openPreview(page, language)
      await page.evaluate((scale) => globalThis.previewController.setFontScale(scale), fontScale)
      const images = []
      const failures = []
      for (const scene of scenes) {
        try {
          images.push(...(await captureScene(preview, scene, language)))
        } catch (error) {
          failures.push(`${scene.name}: ${error.message}`)
        }
      }

      const sheetPrefix = path.join(
        OUTPUT_DIRECTORY,
        'sheets',
        `${prefix || 'all'}-${device}-${language}`,
      )
      console.log((await writeContactSheets(browser, device, images, sheetPrefix)).join('\n'))
      expect([...failures, ...new Set(preview.consoleProblems)]).toEqual([])
    })
  }
}
