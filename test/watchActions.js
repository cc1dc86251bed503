import { act, fireEvent, screen } from '@testing-library/react-native'

// Every watch testID has the prefix `watch-`. The functions below take the ID without it.

export function getWatchElement(id) {
  return screen.getByTestId(`watch-${id}`)
}

/** Returns null when the element is not on the screen. */
export function queryWatchElement(id) {
  return screen.queryByTestId(`watch-${id}`)
}

async function fireWatchEvent(id, eventName) {
  const element = getWatchElement(id)
  await act(async () => fireEvent(element, eventName))
}

/** Taps the controls one after another. */
export async function tapWatch(...ids) {
  for (const id of ids) await fireWatchEvent(id, 'press')
}

/** Completes a long press without advancing the clock. */
export async function longPressWatch(id) {
  await fireWatchEvent(id, 'longPress')
}

async function dismissIntroductions() {
  if (queryWatchElement('permission-continue')) await tapWatch('permission-continue')
  if (queryWatchElement('crown-hint-done')) await tapWatch('crown-hint-done')
}

/** Goes from the start list to the pre-match screen. */
export async function openQuickMatch() {
  await tapWatch('quick-match')
  await dismissIntroductions()
}

async function openPreset(presetId) {
  await tapWatch(`preset-${presetId}`)
  await dismissIntroductions()
}

async function enterOnKeypad(number) {
  await tapWatch('open-keypad')
  for (const digit of String(number)) await tapWatch(`key-${digit}`)
  await tapWatch('key-confirm')
}

/** Sets the period length on the pre-match screen. */
async function setPeriodMin(periodMin) {
  await tapWatch('open-format')
  await tapWatch('format-period-length')
  await enterOnKeypad(periodMin)
  await tapWatch('back')
}

export async function kickOff() {
  await longPressWatch('kickoff')
}

export async function startQuickMatch({ periodMin } = {}) {
  await openQuickMatch()
  if (periodMin) await setPeriodMin(periodMin)
  await kickOff()
}

export async function startPresetMatch(presetId) {
  await openPreset(presetId)
  await kickOff()
}

export async function togglePause() {
  await longPressWatch('pause')
}

/** Chooses `number` in the player picker, or "unknown player" for null. */
export async function pickPlayer(number) {
  if (number === null) await tapWatch('player-unknown')
  else if (queryWatchElement(`player-${number}`)) await tapWatch(`player-${number}`)
  else await enterOnKeypad(number)
}

/** Records an event from the running screen. `type` is one of EVENT_TYPES. */
export async function recordEvent({ side, type, playerNumber = null, playerInNumber = null }) {
  await tapWatch(`team-${side}`)
  await tapWatch(`event-type-${type}`)
  await pickPlayer(playerNumber)
  if (type === 'sub') await pickPlayer(playerInNumber)
}

/** Closes the full-screen notice of a second caution. */
export async function confirmSendingOff() {
  await tapWatch('sending-off-confirm')
}

export async function openControls() {
  await tapWatch('open-controls')
}

export async function endPeriod() {
  await openControls()
  await longPressWatch('end-period')
}

/** Starts the next half, quarter or period of extra time from a break. */
export async function startNextPeriod() {
  await longPressWatch('start-period')
}

export async function startShootout(firstSide = 'home') {
  await longPressWatch('start-shootout')
  await tapWatch(`choose-${firstSide}`)
}

/** Records kicks in order from a pattern such as '11 10' (1 = scored). */
export async function recordKicks(pattern) {
  for (const result of pattern.replaceAll(' ', '')) {
    await tapWatch(result === '1' ? 'kick-scored' : 'kick-missed')
  }
}

/** Finishes the match after its last period or a decided shoot-out. */
export async function finishMatch() {
  await longPressWatch('finish')
}

export async function closeSummary() {
  await tapWatch('summary-done')
}
