import { act } from '@testing-library/react-native'

import { Kit } from '../../../src/components/Kit'
import { KIT_COLORS } from '../../../src/theme/kitColors'
import { advanceTime, renderApps } from '../../../test/renderApps'
import {
  endPeriod,
  finishMatch,
  getWatchElement,
  kickOff,
  openQuickMatch,
  queryWatchElement,
  recordKicks,
  startNextPeriod,
  startQuickMatch,
  startShootout,
  tapWatch,
} from '../../../test/watchActions'

const UNDETERMINED_PERMISSIONS = { heartRate: 'undetermined', location: 'undetermined' }

async function playToFullTime() {
  await startQuickMatch()
  await endPeriod()
  await startNextPeriod()
  await endPeriod()
}

describe('storage that cannot be read', () => {
  test('opens the app after a retry', async () => {
    const { environment } = await renderApps({
      prepare: ({ watch }) => (watch.keyValueStorage.faults.isReadFailing = true),
    })
    environment.watch.keyValueStorage.faults.isReadFailing = false
    await tapWatch('storage-retry')
    expect(getWatchElement('start-screen')).toBeOnTheScreen()
  })

  test('opens the app without damaged data on request', async () => {
    await renderApps({ prepare: ({ watch }) => watch.keyValueStorage.setItem('slice:match', '{') })
    await tapWatch('storage-continue')
    expect(getWatchElement('start-screen')).toBeOnTheScreen()
  })
})

test('the start list reports a queued match whose file is damaged', async () => {
  await renderApps({
    prepare: ({ watch }) => watch.files.writeText('queue/matches/match-1.0.json', ''),
  })
  expect(getWatchElement('damaged-match')).toHaveTextContent(/cannot be sent/)
})

test('a message from a newer phone app asks for an update', async () => {
  const { environment } = await renderApps()
  await act(() => environment.connection.phoneChannel.send('{"schemaVersion":999}\n{}'))
  await advanceTime(0)
  expect(getWatchElement('update-required')).toBeOnTheScreen()
})

describe('the reason for the workout permissions', () => {
  let recorder

  beforeEach(async () => {
    const { environment } = await renderApps({
      subscription: 'free',
      prepare: ({ watch }) => watch.workoutRecorder.setPermissions(UNDETERMINED_PERMISSIONS),
    })
    recorder = environment.watch.workoutRecorder
    await tapWatch('quick-match')
  })

  test('comes before the request', () => {
    expect(recorder.readPermissions()).toEqual(UNDETERMINED_PERMISSIONS)
  })

  test('leads to the request', async () => {
    await tapWatch('permission-continue')
    expect(recorder.readPermissions()).toEqual({ heartRate: 'granted', location: 'granted' })
  })

  test('can be skipped without blocking the timer', async () => {
    await tapWatch('permission-skip')
    await kickOff()
    expect(getWatchElement('running-screen')).toBeOnTheScreen()
  })
})

test('the crown hint is shown only once', async () => {
  const { restartApp } = await renderApps()
  await tapWatch('quick-match', 'crown-hint-done', 'back')
  await restartApp('watch')
  await tapWatch('quick-match')
  expect(getWatchElement('pre-match-screen')).toBeOnTheScreen()
})

describe('before the kickoff', () => {
  const getHomeColors = () => getWatchElement('kit-home').findByType(Kit).props.colors

  beforeEach(async () => {
    await renderApps()
    await openQuickMatch()
  })

  test('the format changes to quarters of another length', async () => {
    await tapWatch('open-format', 'format-periods', 'format-period-length', 'choice-12', 'back')
    expect(getWatchElement('open-format')).toHaveTextContent(/4 × 12 min/)
  })

  test('changing to quarters shortens the usual period length', async () => {
    await tapWatch('open-format', 'format-periods', 'back')
    expect(getWatchElement('open-format')).toHaveTextContent(/4 × 20 min/)
  })

  test('the keypad refuses a period of more than 60 minutes', async () => {
    await tapWatch('open-format', 'format-period-length', 'open-keypad', 'key-6', 'key-1')
    expect(getWatchElement('keypad-error')).toHaveTextContent('From 1 to 60')
  })

  test('the colours are swapped', async () => {
    await tapWatch('swap-colors')
    expect(getHomeColors()).toEqual([KIT_COLORS.blue])
  })

  test('a kit gets a second colour', async () => {
    await tapWatch('kit-home', 'second-color', 'color-white')
    expect(getHomeColors()).toEqual([KIT_COLORS.red, KIT_COLORS.white])
  })

  test('the toss decides who kicks off the second half', async () => {
    await tapWatch('coin-toss')
    await advanceTime(1100)
    await tapWatch('choose-away', 'choose-home')
    await kickOff()
    await endPeriod()
    expect(getWatchElement('next-kickoff')).toHaveTextContent('Away kick off')
  })
})

test('a break that overruns counts up', async () => {
  const { environment } = await renderApps()
  await startQuickMatch()
  await endPeriod()
  await act(async () => environment.clock.skip(935_000))
  expect(getWatchElement('break-clock')).toHaveTextContent('+0:35')
})

test('a free user is not offered a shoot-out', async () => {
  await renderApps({ subscription: 'free' })
  await playToFullTime()
  expect(queryWatchElement('start-shootout')).toBeNull()
})

describe('the shoot-out', () => {
  let environment

  beforeEach(async () => {
    ;({ environment } = await renderApps())
    await playToFullTime()
    await startShootout('away')
  })

  test('continues after the deciding kick is undone', async () => {
    await recordKicks('10 10 10')
    await tapWatch('undo-kick')
    expect(getWatchElement('next-kick')).toHaveTextContent('Home to kick')
  })

  test('withdraws the notice of an undo at the next kick', async () => {
    await tapWatch('kick-scored', 'undo-kick', 'kick-missed')
    expect(queryWatchElement('notice')).toBeNull()
  })

  test('keeps a kicker for one kick only', async () => {
    await tapWatch('open-kicker', 'player-9', 'kick-scored')
    expect(getWatchElement('open-kicker')).toHaveAccessibleName('Kicker')
  })

  test('keeps the kicker while the wrist is lowered', async () => {
    await tapWatch('open-kicker', 'player-9')
    await act(async () => environment.watch.ambient.setAmbient(true))
    await act(async () => environment.watch.ambient.setAmbient(false))
    expect(getWatchElement('open-kicker')).toHaveAccessibleName('Kicker · 9')
  })

  test('takes a card', async () => {
    await tapWatch('open-controls', 'open-card', 'choose-home', 'event-type-yellow', 'player-1')
    expect(getWatchElement('notice')).toHaveTextContent('Caution · HOME · #1')
  })
})

describe('the summary', () => {
  test('shows no score to a free user', async () => {
    await renderApps({ subscription: 'free' })
    await playToFullTime()
    await finishMatch()
    expect(queryWatchElement('summary-score')).toBeNull()
  })

  test('saves the match on a retry after a failed write', async () => {
    const { environment } = await renderApps()
    await playToFullTime()
    environment.watch.files.faults.isDiskFull = true
    await finishMatch()
    environment.watch.files.faults.isDiskFull = false
    await tapWatch('retry-save')
    await advanceTime(0)
    expect(getWatchElement('transfer-status')).toHaveTextContent('Saved on your phone')
  })
})
