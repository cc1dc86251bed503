import { shallowEqual } from 'react-redux'

import { createLocalization, resolveLanguage } from '../../../../src/i18n'
import { applySubscription, getAlertSchedule, VIBRATION_PATTERNS } from '../../../../src/match'
import { translations } from '../../translations'
import { selectEntitlement, selectWatchSettings } from '../PhoneSlice'
import { tryDeviceCall } from './deviceCalls'
import { saveFinishedMatch } from './finishThunks'
import {
  matchSlice,
  selectIsMatchInProgress,
  selectMatch,
  selectMatchState,
  selectTimeAnchor,
} from './MatchSlice'
import { readTimeAnchor, startTimeAnchorChecks } from './matchTime'
import { readIsSubscribed } from './setupThunks'

const { subscriptionApplied } = matchSlice.actions

const selectLanguage = (state) => selectWatchSettings(state).language

function syncSubscription() {
  return (dispatch, getState, { clock }) => {
    const match = selectMatch(getState())
    const updatedMatch = match && applySubscription(match, readIsSubscribed(getState(), clock))
    if (updatedMatch !== match) dispatch(subscriptionApplied(updatedMatch))
  }
}

function syncSession() {
  return (_dispatch, getState, { alerts, locale }) => {
    if (!selectIsMatchInProgress(getState())) {
      tryDeviceCall(() => alerts.stopSession())
      return
    }
    const { t } = createLocalization({
      translations,
      language: resolveLanguage(selectLanguage(getState()), locale.getLanguageCodes()),
      regionCode: locale.getRegionCode(),
    })
    tryDeviceCall(() =>
      alerts.startSession({
        title: t('session.title'),
        text: t('session.text'),
        channelName: t('session.channelName'),
      }),
    )
  }
}

function syncRecording() {
  return (_dispatch, getState, { workoutRecorder }) => {
    if (!selectIsMatchInProgress(getState())) return
    tryDeviceCall(() => workoutRecorder.start(selectMatch(getState()).id))
  }
}

/** The schedule has only future alerts, so one that has fired is not repeated after a restart. */
function syncAlertSchedule() {
  return (_dispatch, getState, { alerts, clock }) => {
    const match = selectMatch(getState())
    const { nowMs, monotonicMs } = readTimeAnchor(getState(), clock)
    const schedule = (match ? getAlertSchedule(match, nowMs) : []).map(({ id, kind, atMs }) => ({
      id,
      kind,
      atMonotonicMs: monotonicMs + (atMs - nowMs),
      pattern: VIBRATION_PATTERNS[kind],
    }))
    tryDeviceCall(() => alerts.setSchedule(schedule))
  }
}

/** Each effect runs at start-up and whenever a result of its selectors changes, in this order. */
const EFFECTS = [
  { selectors: [selectEntitlement], createThunk: syncSubscription },
  { selectors: [selectIsMatchInProgress, selectLanguage], createThunk: syncSession },
  { selectors: [selectIsMatchInProgress], createThunk: syncRecording },
  { selectors: [selectMatch, selectTimeAnchor], createThunk: syncAlertSchedule },
]

/**
 * Keeps the alerts, the session and the recorder in step with the match, and completes a save that
 * a restart interrupted. `subscribe` is the store's. Returns a stop function.
 */
export function startMatchEffects(subscribe) {
  return (dispatch, getState) => {
    const lastInputs = new Map()

    function runChangedEffects() {
      for (const effect of EFFECTS) {
        const inputs = effect.selectors.map((selector) => selector(getState()))
        if (shallowEqual(inputs, lastInputs.get(effect))) continue
        lastInputs.set(effect, inputs)
        dispatch(effect.createThunk())
      }
    }

    const stopTimeAnchorChecks = dispatch(startTimeAnchorChecks())
    runChangedEffects()
    if (selectMatchState(getState()) === 'finished') dispatch(saveFinishedMatch())
    const unsubscribe = subscribe(runChangedEffects)

    return () => {
      unsubscribe()
      stopTimeAnchorChecks()
    }
  }
}
