import { buildPreset } from '../../../test/matchBuilders'
import {
  createPreMatchScene,
  createScene,
  enterAmbient,
  LONGEST_NAMES,
  NO_NAMES,
  scrollToEnd,
} from './watchSetup'

const PRESETS = [
  buildPreset({ updatedAt: '2027-01-03T10:00:00.000Z' }),
  buildPreset({ id: 'preset-2', name: 'U12 League', periods: 4, periodMin: 15 }),
  buildPreset({ id: 'preset-3', ...LONGEST_NAMES, updatedAt: '2026-12-01T10:00:00.000Z' }),
]
const UNDETERMINED = { permissions: { heartRate: 'undetermined', location: 'undetermined' } }

function createLoadFailureScene(name, applyFault) {
  return createScene(`before-storage-${name}`, {}, async (watch) => {
    await watch.evaluateEnvironment(applyFault)
    await watch.restartWatch()
    await watch.get('storage-error-screen').waitFor()
  })
}

/** `fraction` is the random number that decides the toss. */
function createTossScene(name, fraction, ...ids) {
  return createPreMatchScene(`before-toss-${name}`, { preset: NO_NAMES }, async (watch) => {
    await watch.evaluateEnvironment(({ watch: { random } }, value) => {
      random.getFraction = () => value
    }, fraction)
    await watch.tap('coin-toss')
    await watch.get('toss-result').waitFor()
    await watch.tap(...ids)
  })
}

export const scenes = [
  createScene('before-start', { presets: PRESETS }, ({ get }) => get('preset-preset-2').waitFor()),
  createScene('before-start-empty', {}),
  createScene('before-start-long-name', { presets: PRESETS }, async (watch) => {
    await watch.get('preset-preset-3').waitFor()
    await scrollToEnd(watch)
  }),
  createScene('before-start-damaged-match', {}, async (watch) => {
    await watch.evaluateEnvironment(({ watch: { files } }) =>
      files.writeText('queue/matches/match-1.0.json', ''),
    )
    await watch.restartWatch()
    await watch.get('damaged-match').waitFor()
  }),
  createScene('before-start-update-required', {}, async (watch) => {
    await watch.evaluateEnvironment(({ connection }) =>
      connection.phoneChannel.send(`${JSON.stringify({ schemaVersion: 999 })}\n{}`),
    )
    await watch.get('update-required').waitFor()
  }),
  createScene('before-ambient', {}, enterAmbient),
  createLoadFailureScene('unreadable', ({ watch }) => {
    watch.keyValueStorage.faults.isReadFailing = true
  }),
  createLoadFailureScene('damaged', ({ watch }) =>
    watch.keyValueStorage.setItem('slice:match', '{'),
  ),
  createScene('before-permission', UNDETERMINED, ({ tap }) => tap('quick-match')),
  createScene('before-crown-hint', {}, ({ tap }) => tap('quick-match')),
  createScene('before-crown-hint-end', {}, async (watch) => {
    await watch.tap('quick-match')
    await watch.get('crown-hint-done').hover()
    await scrollToEnd(watch)
  }),
  createPreMatchScene('before-pre-match', {}),
  createPreMatchScene('before-pre-match-long-names', { preset: LONGEST_NAMES }, ({ tap }) =>
    tap('coin-toss', 'choose-home', 'choose-away'),
  ),
  createPreMatchScene('before-format', {}, ({ tap }) => tap('open-format')),
  createPreMatchScene('before-format-quarters', {}, ({ tap }) =>
    tap('open-format', 'format-periods'),
  ),
  createPreMatchScene('before-period-length', {}, ({ tap }) =>
    tap('open-format', 'format-period-length'),
  ),
  createPreMatchScene('before-keypad-error', {}, ({ tap }) =>
    tap('open-format', 'format-period-length', 'open-keypad', 'key-7', 'key-5'),
  ),
  createPreMatchScene('before-team-size', {}, ({ tap }) => tap('open-format', 'format-team-size')),
  createPreMatchScene('before-kit', {}, ({ tap }) => tap('kit-home')),
  createPreMatchScene('before-kit-second-color', {}, ({ tap }) => tap('kit-home', 'second-color')),
  createTossScene('heads', 0),
  createTossScene('tails', 0.9, 'choose-home'),
  createTossScene('done', 0, 'choose-home', 'choose-home'),
]
