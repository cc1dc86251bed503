import { fireEvent, screen } from '@testing-library/react-native'

import { advanceTime, renderApps } from './renderApps'

/** Longer than a screen transition and than the delayed load of earlier years. */
const SETTLE_MS = 1000

async function fireAndSettle(element, eventName, ...eventArguments) {
  fireEvent(element, eventName, ...eventArguments)
  await advanceTime(SETTLE_MS)
}

/** Launches the phone app alone. Takes the options of renderApps. */
export async function launchPhone(options) {
  const apps = await renderApps({ devices: ['phone'], ...options })
  await advanceTime(SETTLE_MS)
  return apps
}

export function tapLabel(label) {
  return fireAndSettle(screen.getAllByLabelText(label).at(-1), 'press')
}

export function tapTestId(testId) {
  return fireAndSettle(screen.getByTestId(testId), 'press')
}

export function longPressTestId(testId) {
  return fireAndSettle(screen.getByTestId(testId), 'longPress')
}

export function typeText(label, text) {
  return fireAndSettle(screen.getByLabelText(label), 'changeText', text)
}
