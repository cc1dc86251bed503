import { startWatchStore } from '../../../../test/stores/startWatchStore'
import { buildPreset } from '../../../../test/matchBuilders'
import {
  kickOff,
  prepareMatch,
  readMatchTime,
  recordEvent,
  selectSecondCautionNotice,
  undoEvent,
  undoSecondCaution,
  updateEvent,
} from '.'

const YELLOW = { type: 'yellow', side: 'home', playerNumber: 7 }

async function launchRunningMatch(options) {
  const watch = await startWatchStore(options)
  await watch.dispatch(prepareMatch(buildPreset()))
  await watch.dispatch(kickOff())
  return watch
}

async function launchSecondCaution() {
  const watch = await launchRunningMatch()
  await watch.dispatch(recordEvent(YELLOW))
  await watch.dispatch(recordEvent(YELLOW))
  return watch
}

test('gives an event the time at which its entry began', async () => {
  const watch = await launchRunningMatch()
  await watch.advanceTime(55_000)
  const matchTime = await watch.dispatch(readMatchTime())
  await watch.advanceTime(15_000)
  expect(await watch.dispatch(recordEvent({ ...YELLOW, matchTime }))).toMatchObject({
    clockSec: 55,
  })
})

test("refuses a free user's event with the refusal vibration", async () => {
  const watch = await launchRunningMatch({ isSubscribed: false })
  expect(await watch.dispatch(recordEvent(YELLOW))).toBeNull()
  expect(watch.getVibrationKinds().at(-1)).toBe('refusal')
})

test('returns the event that undo removed', async () => {
  const watch = await launchRunningMatch()
  await watch.dispatch(recordEvent(YELLOW))
  expect(await watch.dispatch(undoEvent())).toMatchObject({ ...YELLOW, deleted: true })
})

describe('a second caution', () => {
  test('has its own vibration', async () => {
    const watch = await launchSecondCaution()
    expect(watch.getVibrationKinds().at(-1)).toBe('secondCaution')
  })

  test('keeps its notice through a restart', async () => {
    const watch = await launchSecondCaution()
    await watch.restart()
    expect(selectSecondCautionNotice(watch.getState())).toMatchObject({ playerNumber: 7 })
  })

  test('is deleted by the Undo of its notice', async () => {
    const watch = await launchSecondCaution()
    await watch.dispatch(undoSecondCaution())
    expect(watch.getMatch().events).toMatchObject([{ deleted: false }, { deleted: true }])
    expect(selectSecondCautionNotice(watch.getState())).toBeNull()
  })

  test('that came from setting a player loses only that player on Undo', async () => {
    const watch = await launchRunningMatch()
    const { id } = await watch.dispatch(recordEvent({ ...YELLOW, playerNumber: null }))
    await watch.dispatch(recordEvent(YELLOW))
    await watch.dispatch(updateEvent(id, { playerNumber: 7 }))
    await watch.dispatch(undoSecondCaution())
    expect(watch.getMatch().events[0]).toMatchObject({ playerNumber: null, deleted: false })
  })
})
