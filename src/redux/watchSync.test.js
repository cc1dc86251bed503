import { buildMatch } from '../../test/matchBuilders'
import {
  advanceTime,
  ALL_RETRIES_MS,
  buildEncodedWorkout,
  startStores,
} from '../../test/stores/startStores'
import * as watchRedux from '../../watch/src/redux'
import {
  deleteMatch,
  dismissArrivedMatch,
  dismissPaywallPrompt,
  editMatch,
  loadWorkout,
  selectArrivedMatchId,
  selectIsPaywallPromptPending,
  selectIsUpdateRequired,
  selectMatchSummaries,
  selectWatchStatus,
  updateSettings,
} from '.'

const finishMatch = (overrides, encodedWorkout = null) =>
  watchRedux.queueFinishedMatch({ match: buildMatch(overrides), encodedWorkout })
const selectMatchIds = (state) => selectMatchSummaries(state).map(({ id }) => id)

describe('settings and entitlement', () => {
  test('copies only the settings that the watch uses', async () => {
    const { phone, watch } = await startStores()
    await phone.dispatch(updateSettings({ language: 'de', refereeName: 'Sam Carter' }))
    expect(watch.select(watchRedux.selectWatchSettings)).toEqual({
      language: 'de',
      distanceUnit: 'km',
      clockDirection: 'up',
    })
  })

  test('unlocks the watch at once after a purchase', async () => {
    const { watch, environment } = await startStores({ subscription: 'free' })
    await environment.phone.billing.purchase('yearly')
    await advanceTime()
    expect(watch.select(watchRedux.selectEntitlement).active).toBe(true)
  })

  test('keeps the watch unlocked while a reinstalled phone app cannot reach the store', async () => {
    const { phone, watch, environment } = await startStores()
    environment.phone.billing.setStoreBehavior('offline')
    await phone.reinstall()
    await advanceTime(ALL_RETRIES_MS)
    expect(watch.select(watchRedux.selectEntitlement).active).toBe(true)
  })

  test('locks the watch when the store finds nothing for a reinstalled phone app', async () => {
    const { phone, watch, environment } = await startStores()
    await phone.uninstall()
    environment.phone.billing.setSubscription('free')
    environment.phone.billing.setStoreBehavior('slow')
    await phone.launch()
    await advanceTime(3000)
    expect(watch.select(watchRedux.selectEntitlement).active).toBe(false)
  })

  test('restores the language and the entitlement of a reinstalled watch app', async () => {
    const { phone, watch } = await startStores()
    await phone.dispatch(updateSettings({ language: 'ar' }))
    await watch.reinstall()
    expect(watch.select(watchRedux.selectWatchSettings).language).toBe('ar')
    expect(watch.select(watchRedux.selectEntitlement).active).toBe(true)
  })
})

describe('matches', () => {
  test('stores a match with a 105-minute workout and empties the watch queue', async () => {
    const { phone, watch } = await startStores()
    await watch.dispatch(finishMatch({}, buildEncodedWorkout(6300)))
    expect((await phone.dispatch(loadWorkout('match-1'))).track.length).toBeGreaterThan(6000)
    expect(watch.select(watchRedux.selectQueuedMatchIds)).toEqual([])
  })

  test('stores a match whose workout is invalid', async () => {
    const { phone, watch } = await startStores()
    await watch.dispatch(finishMatch({}, { version: 1, track: 'damaged' }))
    expect(phone.select(selectMatchIds)).toEqual(['match-1'])
  })

  test('keeps an invalid match on the watch and delivers the next', async () => {
    const { phone, watch } = await startStores()
    await watch.dispatch(finishMatch({ id: 'match-1', homeScore: -1 }))
    await watch.dispatch(finishMatch({ id: 'match-2' }))
    expect(phone.select(selectMatchIds)).toEqual(['match-2'])
    expect(watch.select(watchRedux.selectQueuedMatchIds)).toEqual(['match-1'])
  })

  test('does not acknowledge a match while the disk of the phone is full', async () => {
    const { phone, watch } = await startStores()
    phone.faults.isDiskFull = true
    await watch.dispatch(finishMatch())
    await advanceTime(ALL_RETRIES_MS)
    expect(watch.select(watchRedux.selectQueuedMatchIds)).toEqual(['match-1'])
  })

  test('keeps an edit when the match is resent', async () => {
    const { phone, watch, connection } = await startStores()
    connection.toWatch.dropNext()
    await watch.dispatch(finishMatch())
    await phone.dispatch(editMatch('match-1', { venue: 'Mill Lane' }))
    await advanceTime(5000)
    expect(phone.select(selectMatchSummaries)).toMatchObject([{ venue: 'Mill Lane' }])
  })

  test('acknowledges a resent match that was deleted, without restoring it', async () => {
    const { phone, watch, connection } = await startStores()
    connection.toWatch.dropNext()
    await watch.dispatch(finishMatch())
    await phone.dispatch(deleteMatch('match-1'))
    await advanceTime(5000)
    expect(phone.select(selectMatchIds)).toEqual([])
    expect(watch.select(watchRedux.selectQueuedMatchIds)).toEqual([])
  })

  test('announces a match only for its first copy', async () => {
    const { phone, watch, connection } = await startStores()
    connection.toWatch.dropNext()
    await watch.dispatch(finishMatch())
    expect(phone.select(selectArrivedMatchId)).toBe('match-1')
    await phone.dispatch(dismissArrivedMatch())
    await advanceTime(5000)
    expect(phone.select(selectArrivedMatchId)).toBeNull()
  })
})

describe('paywall prompt', () => {
  test('arrives after a disconnection and a watch restart', async () => {
    const { phone, watch, connection } = await startStores({ subscription: 'free' })
    connection.setConnected(false)
    await watch.dispatch(watchRedux.requestPaywallPrompt())
    await watch.restart()
    connection.setConnected(true)
    await advanceTime()
    expect(phone.select(selectIsPaywallPromptPending)).toBe(true)
  })

  test('stays dismissed when it is resent after a phone restart', async () => {
    const { phone, watch, connection } = await startStores({ subscription: 'free' })
    connection.toWatch.dropNext()
    await watch.dispatch(watchRedux.requestPaywallPrompt())
    await phone.dispatch(dismissPaywallPrompt())
    await phone.restart()
    await advanceTime(ALL_RETRIES_MS)
    expect(phone.select(selectIsPaywallPromptPending)).toBe(false)
  })

  test('appears again for a later tap', async () => {
    const { phone, watch } = await startStores({ subscription: 'free' })
    await watch.dispatch(watchRedux.requestPaywallPrompt())
    await phone.dispatch(dismissPaywallPrompt())
    await watch.dispatch(watchRedux.requestPaywallPrompt())
    expect(phone.select(selectIsPaywallPromptPending)).toBe(true)
  })

  test('is not kept for a user who was subscribed when it arrived', async () => {
    const { phone, watch, environment } = await startStores()
    await watch.dispatch(watchRedux.requestPaywallPrompt())
    environment.phone.billing.setSubscription('expired')
    expect(phone.select(selectIsPaywallPromptPending)).toBe(false)
  })
})

describe('connection', () => {
  test('shows a disconnection on both devices', async () => {
    const { phone, watch, connection } = await startStores()
    connection.setConnected(false)
    expect(phone.select(selectWatchStatus).isReachable).toBe(false)
    expect(watch.select(watchRedux.selectIsPhoneReachable)).toBe(false)
  })

  test('requires an update of the app that receives a newer schemaVersion', async () => {
    const { phone, watch, connection } = await startStores()
    await connection.watchChannel.send('{"schemaVersion":2}\n{}')
    await advanceTime()
    expect(phone.select(selectIsUpdateRequired)).toBe(true)
    expect(watch.select(watchRedux.selectIsUpdateRequired)).toBe(false)
  })
})
