import { simulateWorkout } from '../../../dev/simulateWorkout'
import { buildMatch, buildPeriod, buildPresetSnapshot } from '../../../test/matchBuilders'

const FIRST_HALF_SAMPLES = simulateWorkout({ durationSec: 2700 })

const QUARTERS_WITH_EXTRA_TIME = {
  presetSnapshot: buildPresetSnapshot({ periods: 4, periodMin: 15, etPeriodMin: 5 }),
  periods: [0, 1050, 2600, 3650, 4750, 5130].map((workoutOffsetSec, index) =>
    buildPeriod(index, {
      workoutOffsetSec,
      durationSec: index < 4 ? 930 : 320,
      kind: index < 4 ? 'regular' : 'extra',
    }),
  ),
}

function createDeniedWorkout({ heartRate = 'granted', location = 'granted' }) {
  return {
    permissions: { heartRate, location },
    ...(heartRate === 'denied' && { hrSamples: [] }),
    ...(location === 'denied' && { track: [] }),
  }
}

/** `storageFaults` apply once the match is open. `run` follows opening the tab. */
function createScene(name, tab, { workout = {}, match, settings, storageFaults, run } = {}) {
  return {
    name: `workout-${name}`,
    device: 'phone',
    setup: { matches: [buildMatch({ ...match, workout })], settings },
    async run(preview) {
      await preview.phone.getByTestId('match-match-1').click()
      const tabButton = preview.phone.getByTestId(`tab-${tab}`)
      await tabButton.waitFor()
      await preview.evaluateEnvironment(
        ({ phone }, faults) => Object.assign(phone.files.faults, faults),
        storageFaults,
      )
      await tabButton.click()
      await run?.(preview)
    },
  }
}

function scrollToText(getText) {
  return ({ phone, t }) =>
    phone.getByText(getText(t)).evaluate((element) => element.scrollIntoView())
}

export const scenes = [
  createScene('tab', 'Workout'),
  createScene('tab-miles', 'Workout', {
    settings: { distanceUnit: 'mi' },
    run: scrollToText((t) => t('workout.zones.title')),
  }),
  createScene('tab-quarters', 'Workout', { match: QUARTERS_WITH_EXTRA_TIME }),
  createScene('tab-health-access-off', 'Workout', {
    workout: createDeniedWorkout({ heartRate: 'denied' }),
  }),
  createScene('tab-no-heart-rate', 'Workout', {
    workout: { hrSamples: [] },
  }),
  createScene('tab-no-route', 'Workout', { workout: { ...FIRST_HALF_SAMPLES, track: [] } }),
  createScene('tab-no-access', 'Workout', {
    workout: createDeniedWorkout({ heartRate: 'denied', location: 'denied' }),
  }),
  createScene('tab-empty', 'Workout', { workout: null }),
  createScene('tab-loading', 'Workout', { storageFaults: { readDelayMs: 60_000 } }),
  createScene('tab-unreadable', 'Workout', { storageFaults: { isReadFailing: true } }),
  createScene('map', 'Map'),
  createScene('map-half-flipped', 'Map', {
    async run({ phone, tapPhone, t }) {
      await tapPhone(t('common.periods.half2'))
      await phone.getByTestId('flip-pitch').click()
    },
  }),
  createScene('map-quarters', 'Map', {
    match: QUARTERS_WITH_EXTRA_TIME,
    run: ({ tapPhone, t }) => tapPhone(t('common.periods.quarter1')),
  }),
  createScene('map-empty-period', 'Map', {
    workout: FIRST_HALF_SAMPLES,
    run: ({ tapPhone, t }) => tapPhone(t('common.periods.half2')),
  }),
  createScene('map-no-route', 'Map', { workout: createDeniedWorkout({ location: 'denied' }) }),
]
