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
    await watch.getById('storage-error-screen').waitFor()
  })
}

/** `fraction` is the random number that decides the toss. */
function createTossScene(name, fraction, ...ids) {
  return createPreMatchScene(`before-toss-${name}`, { preset: NO_NAMES }, async (watch) => {
    await watch.evaluateEnvironment(({ watch: { random } }, value) => {
      random.getFraction = () => value
    }, fraction)
    await watch.tapById('coin-toss')
    await watch.getById('toss-result').waitFor()
    await watch.tapById(...ids)
  })
}

export const scenes = [
  createScene('before-start', { presets: PRESETS }, ({ getById }) =>
    getById('preset-preset-2').waitFor(),
  ),
  createScene('before-start-empty', {}),
  createScene('before-start-long-name', { presets: PRESETS }, async (watch) => {
    await watch.getById('preset-preset-3').waitFor()
    await scrollToEnd(watch)
  }),
  createScene('before-start-damaged-match', {}, async (watch) => {
    await watch.evaluateEnvironment(({ watch: { files } }) =>
      files.writeText('queue/matches/match-1.0.json', ''),
    )
    await watch.restartWatch()
    await watch.getById('damaged-match').waitFor()
  }),
  createScene('before-start-update-required', {}, async (watch) => {
    await watch.evaluateEnvironment(({ connection }) =>
      connection.phoneChannel.send(`${JSON.stringify({ schemaVersion: 999 })}\n{}`),
    )
    await watch.getById('update-required').waitFor()
  }),
  createScene('before-ambient', {}, enterAmbient),
  createLoadFailureScene('unreadable', ({ watch }) => {
    watch.keyValueStorage.faults.isReadFailing = true
  }),
  createLoadFailureScene('damaged', ({ watch }) =>
    watch.keyValueStorage.setItem('slice:match', '{'),
  ),
  createLoadFailureScene('newer', ({ watch }) =>
    watch.keyValueStorage.setItem('slice:match', '{"version":99,"data":{}}'),
  ),
  createScene('before-permission', UNDETERMINED, ({ tapById }) => tapById('quick-match')),
  createScene('before-crown-hint', {}, ({ tapById }) => tapById('quick-match')),
  createScene('before-crown-hint-end', {}, async (watch) => {
    await watch.tapById('quick-match')
    await watch.getById('crown-hint-done').hover()
    await scrollToEnd(watch)
  }),
  createPreMatchScene('before-pre-match', {}),
  createPreMatchScene('before-pre-match-long-names', { preset: LONGEST_NAMES }, ({ tapById }) =>
    tapById('coin-toss', 'choose-home', 'choose-away'),
  ),
  createPreMatchScene('before-format', {}, ({ tapById }) => tapById('open-format')),
  createPreMatchScene('before-format-quarters', {}, ({ tapById }) =>
    tapById('open-format', 'format-periods'),
  ),
  createPreMatchScene('before-period-length', {}, ({ tapById }) =>
    tapById('open-format', 'format-period-length'),
  ),
  createPreMatchScene('before-keypad-error', {}, ({ tapById }) =>
    tapById('open-format', 'format-period-length', 'open-keypad', 'key-7', 'key-5'),
  ),
  createPreMatchScene('before-team-size', {}, ({ tapById }) =>
    tapById('open-format', 'format-team-size'),
  ),
  createPreMatchScene('before-kit', {}, ({ tapById }) => tapById('kit-home')),
  createPreMatchScene('before-kit-second-color', {}, ({ tapById }) =>
    tapById('kit-home', 'second-color'),
  ),
  createTossScene('heads', 0),
  createTossScene('tails', 0.9, 'choose-home'),
  createTossScene('done', 0, 'choose-home', 'choose-home'),
]
