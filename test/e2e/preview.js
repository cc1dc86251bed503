import { createLocalization } from '../../src/i18n/createLocalization'
import { translations as phoneTranslations } from '../../src/i18n/translations'
import { translations as watchTranslations } from '../../watch/src/translations'

const WALL_TIME = '2027-01-09T17:00:00.000Z'
const LONG_PRESS_MS = 1000
// Paper's dialogs and text fields ask for the native animation driver, which a browser lacks.
const NATIVE_DRIVER_WARNING = 'Animated: `useNativeDriver` is not supported'

/**
 * Loads the development entry in `page` and returns functions that drive it.
 * `consoleMessages` collects every console error and warning. `consoleProblems` adds uncaught
 * errors and omits NATIVE_DRIVER_WARNING.
 */
export async function openPreview(page, language = 'en') {
  const consoleMessages = []
  const consoleProblems = []
  page.on('console', (message) => {
    if (!['error', 'warning'].includes(message.type())) return
    consoleMessages.push(message.text())
    if (!message.text().startsWith(NATIVE_DRIVER_WARNING)) consoleProblems.push(message.text())
  })
  page.on('pageerror', (error) => consoleProblems.push(error.stack))
  // Answering Metro's sockets here keeps Fast Refresh from reloading the page during a test.
  await page.routeWebSocket(/.*/, () => {})
  await page.goto('/', { timeout: 170_000 })
  await page.waitForFunction(() => globalThis.previewController?.getState().watchServices)

  const phone = page.getByTestId('phone-device')
  const watch = page.getByTestId('watch-device')

  /** Runs action(environment, argument) in the page. See dev/createFakeEnvironment.js. */
  async function evaluateEnvironment(action, argument) {
    const environment = await page.evaluateHandle(
      () => globalThis.previewController.getState().environment,
    )
    return environment.evaluate(action, argument)
  }

  return {
    page,
    phone,
    watch,
    consoleMessages,
    consoleProblems,
    evaluateEnvironment,
    t: createLocalization({ translations: phoneTranslations, language }).t,
    watchT: createLocalization({ translations: watchTranslations, language }).t,

    /** Erases both devices and starts them with `setup`. See reset in createPreviewController.js. */
    reset: (setup) =>
      page.evaluate((options) => globalThis.previewController.reset(options), {
        subscription: 'subscribed',
        wallTime: WALL_TIME,
        languageCode: language,
        ...setup,
      }),

    restartPhone: () => page.evaluate(() => globalThis.previewController.restartPhone()),
    restartWatch: () => page.evaluate(() => globalThis.previewController.restartWatch()),
    skipSeconds: (seconds) =>
      evaluateEnvironment(({ clock }, durationMs) => clock.skip(durationMs), seconds * 1000),
    longPress: (locator) => locator.click({ delay: LONG_PRESS_MS }),

    /** Taps the visible phone control with this accessible name, which may be translated. */
    tapPhone: (name) =>
      phone.getByLabel(name, { exact: true }).filter({ visible: true }).last().click(),
  }
}
