import { createWatchDriver } from '../../../test/e2e/watchDriver'
import { buildPreset } from '../../../test/matchBuilders'

/**
 * Slows the match clock, so that a scene holds still. At a lower speed, the phone's 24-hour
 * entitlement timeout would overflow setTimeout and fire continuously.
 */
const CLOCK_SPEED = 0.05
const LONG_PLAYER_NAME = 'Maximilian Oberhauser-Lindqvist'
const SQUAD_NAMES = ['Ana Costa', 'Sam Reid', LONG_PLAYER_NAME, 'Kim Berg']

export const SQUAD = SQUAD_NAMES.map((name, order) => ({
  id: `player-${order}`,
  presetId: 'preset-1',
  side: 'home',
  number: [1, 4, 7, 23][order],
  name,
  order,
}))

export const LONGEST_NAMES = {
  name: 'Northumberland and District Sunday Football League, Division Two',
  homeName: 'Borussia Mönchengladbach Altherren Reserve',
  awayName: 'Wolverhampton Wanderers Supporters Club',
  homeColors: ['#111111'],
  awayColors: ['#FFFFFF', '#111111'],
}

/** The names that the watch may shorten. */
export const LONG_USER_NAMES = [
  LONG_PLAYER_NAME,
  LONGEST_NAMES.name,
  LONGEST_NAMES.homeName,
  LONGEST_NAMES.awayName,
]

/** Teams without names, as in a Quick match, show the translated words for home and away. */
export const NO_NAMES = { homeName: '', awayName: '' }

/** `run` receives the preview together with the functions of createWatchDriver. */
export function createScene(name, setup, run) {
  return {
    name: `watch-${name}`,
    device: 'watch',
    setup,
    async run(preview) {
      await preview.evaluateEnvironment(({ clock }, speed) => clock.setSpeed(speed), CLOCK_SPEED)
      const driver = createWatchDriver(preview)
      await driver.getById('start-screen').waitFor()
      await run?.({ ...preview, ...driver })
    },
  }
}

/** A scene that starts on the pre-match screen. `preset` overrides fields of the cup preset. */
export function createPreMatchScene(name, { preset, ...setup }, run) {
  return createScene(name, { presets: [buildPreset(preset)], ...setup }, async (watch) => {
    await watch.tapById('preset-preset-1')
    if (setup.subscription !== 'free') await watch.tapById('crown-hint-done')
    await run?.(watch)
  })
}

/** A scene that starts at the kickoff. */
export function createMatchScene(name, options, run) {
  return createPreMatchScene(name, options, async (watch) => {
    await watch.holdById('kickoff')
    await run(watch)
  })
}

/**
 * Ends `scene` with `action`, which shows a notice. A notice keeps its language, so the text check
 * repeats the action through `showNotice`.
 */
export function addNotice(scene, action) {
  const showNotice = (preview) => action(createWatchDriver(preview))
  return {
    ...scene,
    showNotice,
    async run(preview) {
      await scene.run(preview)
      await showNotice(preview)
    },
  }
}

/** Lets the notice of the last action expire. */
export function waitForNotice({ getById }) {
  return getById('notice').waitFor({ state: 'detached' })
}

export function scrollToEnd({ turnCrown }) {
  return turnCrown(200)
}

export function enterAmbient({ evaluateEnvironment }) {
  return evaluateEnvironment(({ watch }) => watch.ambient.setAmbient(true))
}
