import { getClocks } from '../../../../src/match'
import { FREE_ENTITLEMENT } from '../../../../src/schemas'
import { ACTIVE_ENTITLEMENT, startWatchStore } from '../../../../test/stores/startWatchStore'
import { buildPreset } from '../../../../test/matchBuilders'
import { translations } from '../../translations'
import { phoneSlice } from '../PhoneSlice'
import {
  discardMatch,
  kickOff,
  markHintSeen,
  prepareMatch,
  recordEvent,
  selectCanRecordEvents,
  selectIsHintSeen,
  shortenLastPause,
  togglePause,
} from '.'

const MINUTE_MS = 60_000
const HOUR_MS = 3_600_000

async function startMatch(watch) {
  await watch.dispatch(prepareMatch(buildPreset({ periodMin: 2 })))
  await watch.dispatch(kickOff())
  watch.alerts.vibrations.length = 0
  return watch
}

const launchRunningMatch = async (options) => startMatch(await startWatchStore(options))
const getElapsedSec = (watch) => getClocks(watch.getMatch(), watch.getNowMs()).elapsedSec

describe('match time', () => {
  test('changes no state and writes nothing while the clock runs', async () => {
    const watch = await launchRunningMatch()
    const state = watch.getState()
    const writeCount = watch.keyValueStorage.counts.write
    await watch.advanceTime(10 * MINUTE_MS)
    expect(watch.getState()).toBe(state)
    expect(watch.keyValueStorage.counts.write).toBe(writeCount)
  })

  test('continues through the time that a reboot takes', async () => {
    const watch = await launchRunningMatch()
    await watch.advanceTime(30_000)
    watch.clock.reboot()
    await watch.advanceTime(20_000)
    await watch.restart()
    expect(getElapsedSec(watch)).toBe(50)
  })

  test('does not count a system clock change that precedes a reboot', async () => {
    const watch = await launchRunningMatch()
    watch.clock.shiftWallClock(-HOUR_MS)
    await watch.advanceTime(100_000)
    watch.clock.reboot()
    await watch.restart()
    expect(getElapsedSec(watch)).toBe(100)
  })
})

describe('a reboot that resets the wall clock to an earlier year', () => {
  const RESET_MS = 17 * 365 * 24 * HOUR_MS

  async function rebootAndSetClock() {
    const watch = await launchRunningMatch()
    await watch.advanceTime(70_000)
    watch.clock.reboot()
    watch.clock.shiftWallClock(-RESET_MS)
    await watch.restart()
    await watch.advanceTime(10_000)
    watch.clock.shiftWallClock(RESET_MS)
    return watch
  }

  test('loses no match time once the clock is set', async () => {
    expect(getElapsedSec(await rebootAndSetClock())).toBe(80)
  })

  test('does not delay the period end', async () => {
    const watch = await rebootAndSetClock()
    await watch.advanceTime(40_000)
    expect(watch.getVibrationKinds()).toEqual(['periodWarning', 'periodEnd'])
  })
})

describe('alerts', () => {
  test('are not repeated by a restart', async () => {
    const watch = await launchRunningMatch()
    await watch.advanceTime(MINUTE_MS)
    await watch.restart()
    expect(watch.getVibrationKinds()).toEqual(['periodWarning'])
  })

  test('are scheduled again after a reboot', async () => {
    const watch = await launchRunningMatch()
    watch.clock.reboot()
    watch.alerts.stopSession()
    await watch.restart()
    await watch.advanceTime(2 * MINUTE_MS)
    expect(watch.getVibrationKinds()).toEqual(['periodWarning', 'periodEnd'])
  })

  test('wait during a pause, and the latest fires on resume', async () => {
    const watch = await launchRunningMatch()
    await watch.advanceTime(50_000)
    await watch.dispatch(togglePause())
    await watch.advanceTime(80_000)
    await watch.dispatch(togglePause())
    expect(watch.getVibrationKinds()).toEqual(['pause', 'pauseReminder', 'periodEnd'])
  })

  test('that a correction makes overdue play one after another', async () => {
    const watch = await startWatchStore()
    await watch.dispatch(prepareMatch(buildPreset({ periodMin: 2, sinBinMin: 1 })))
    await watch.dispatch(kickOff())
    await watch.dispatch(recordEvent({ type: 'sinBin', side: 'home' }))
    await watch.dispatch(togglePause())
    await watch.advanceTime(70_000)
    await watch.dispatch(shortenLastPause(0))
    expect(watch.alerts.vibrations.at(-1)).toMatchObject({
      kind: 'periodWarning+sinBinEnd',
      pattern: [450, 200, 450, 600, 150, 120, 150, 120, 700],
    })
  })

  test('stop when the match is discarded', async () => {
    const watch = await launchRunningMatch()
    await watch.dispatch(discardMatch())
    await watch.advanceTime(5 * MINUTE_MS)
    expect(watch.getVibrationKinds()).toEqual(['confirmation'])
  })
})

describe('the session and the recorder', () => {
  test('start at the kickoff', async () => {
    const watch = await launchRunningMatch()
    expect(watch.alerts.getSession().title).toBe('Refdial')
    expect(watch.workoutRecorder.isRecording(watch.getMatch().id)).toBe(true)
  })

  test('show the notification in a language chosen during the match', async () => {
    const watch = await launchRunningMatch()
    await watch.dispatch(phoneSlice.actions.settingsReceived({ language: 'es' }))
    expect(watch.alerts.getSession().text).toBe(translations.es.session.text)
  })

  test('end when the match is discarded', async () => {
    const watch = await launchRunningMatch()
    const { id } = watch.getMatch()
    await watch.dispatch(discardMatch())
    expect(watch.alerts.getSession()).toBeNull()
    expect(watch.workoutRecorder.isRecording(id)).toBe(false)
  })

  test('do not stop the timer or its alerts when they fail to start', async () => {
    const watch = await startWatchStore()
    watch.workoutRecorder.start = () => Promise.reject(new Error('Health Services is missing'))
    watch.alerts.startSession = () => Promise.reject(new Error('The service is not allowed'))
    await startMatch(watch)
    await watch.advanceTime(MINUTE_MS)
    expect(watch.getVibrationKinds()).toEqual(['periodWarning'])
  })
})

describe('the subscription', () => {
  test('unlocks a running match as soon as it arrives', async () => {
    const watch = await launchRunningMatch({ isSubscribed: false })
    await watch.setEntitlement(ACTIVE_ENTITLEMENT)
    expect(selectCanRecordEvents(watch.getState())).toBe(true)
  })

  test('stays in force after a lapse and a restart during the match', async () => {
    const watch = await launchRunningMatch()
    await watch.setEntitlement(FREE_ENTITLEMENT)
    await watch.restart()
    expect(selectCanRecordEvents(watch.getState())).toBe(true)
  })

  test('is checked again at the kickoff', async () => {
    const watch = await startWatchStore()
    await watch.setEntitlement({ ...ACTIVE_ENTITLEMENT, expiresAt: '2027-01-09T17:01:00.000Z' })
    await watch.dispatch(prepareMatch(buildPreset()))
    await watch.advanceTime(2 * MINUTE_MS)
    await watch.dispatch(kickOff())
    expect(selectCanRecordEvents(watch.getState())).toBe(false)
  })
})

test('keeps a seen hint after the match and a restart', async () => {
  const watch = await launchRunningMatch()
  await watch.dispatch(markHintSeen('crown'))
  await watch.dispatch(discardMatch())
  await watch.restart()
  expect(selectIsHintSeen(watch.getState(), 'crown')).toBe(true)
})

test('does not replace a match in progress with a new one', async () => {
  const watch = await launchRunningMatch()
  await watch.dispatch(prepareMatch(buildPreset()))
  expect(watch.getMatch().state).toBe('running')
})
