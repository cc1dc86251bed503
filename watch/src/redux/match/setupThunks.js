import * as rules from '../../../../src/match'
import { isEntitlementActive } from '../../../../src/schemas'
import { selectEntitlement } from '../PhoneSlice'
import { applyTransition } from './applyTransition'
import { tryDeviceCall, vibrate } from './deviceCalls'
import { matchSlice, selectMatch, selectMatchState } from './MatchSlice'

const { matchPrepared } = matchSlice.actions

export function readIsSubscribed(state, clock) {
  return isEntitlementActive(selectEntitlement(state), clock.getWallMs())
}

/** Opens the pre-match state for an entry of selectPresets, or for QUICK_MATCH_PRESET. */
export function prepareMatch(preset) {
  return (dispatch, getState, { clock, random }) => {
    const matchState = selectMatchState(getState())
    if (matchState !== null && matchState !== 'pre') return false
    const isScoreRecorded = readIsSubscribed(getState(), clock)
    dispatch(
      matchPrepared(rules.createLiveMatch({ id: random.createId(), preset, isScoreRecorded })),
    )
    dispatch(vibrate('confirmation'))
    return true
  }
}

/** `changes` has any of periods, periodMin, teamSize, homeColors and awayColors. */
export const changeSetup = (changes) =>
  applyTransition((match) => rules.changeSetup(match, changes))

export const swapColors = () => applyTransition(rules.swapColors)

/** Tosses the coin and returns 'heads' or 'tails'. */
export function tossCoin() {
  return (dispatch, getState, { random }) => {
    dispatch(applyTransition((match) => rules.tossCoin(match, random.getFraction())))
    return selectMatch(getState())?.coinToss ?? null
  }
}

/** `outcome` has tossWinner, kickoffSide or both. */
export const setTossOutcome = (outcome) =>
  applyTransition((match) => rules.setTossOutcome(match, outcome))

/** Resolves to whether the system would show a dialog for a workout permission. */
export function checkHasUndeterminedPermissions() {
  return async (_dispatch, _getState, { workoutRecorder }) => {
    const permissions = await tryDeviceCall(() => workoutRecorder.getPermissions())
    return Object.values(permissions ?? {}).includes('undetermined')
  }
}

/** Shows the system's permission dialogs. Never rejects: a match runs without the permissions. */
export function requestWorkoutPermissions() {
  return (_dispatch, _getState, { workoutRecorder }) =>
    tryDeviceCall(() => workoutRecorder.requestPermissions())
}

export function kickOff() {
  return (dispatch, getState, { clock }) => {
    const isSubscribed = readIsSubscribed(getState(), clock)
    return dispatch(
      applyTransition((match, nowMs) =>
        rules.kickOff(rules.applySubscription(match, isSubscribed), nowMs),
      ),
    )
  }
}
