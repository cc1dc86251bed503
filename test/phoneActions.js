import { fireEvent, screen } from '@testing-library/react-native'

import { advanceTime, renderApps } from './renderApps'

/** Longer than a screen transition and than the delayed load of earlier years. */
const TRANSITION_MS = 1000

async function fireEventAndWait(element, eventName, ...eventArguments) {
  fireEvent(element, eventName, ...eventArguments)
  await advanceTime(TRANSITION_MS)
}

/** Launches the phone app alone. Takes the options of renderApps. */
export async function launchPhone(options) {
  const apps = await renderApps({ devices: ['phone'], ...options })
  await advanceTime(TRANSITION_MS)
  return apps
}

export function tapElement(element) {
  return fireEventAndWait(element, 'press')
}

/** Taps the topmost control with this label: a dialog or a pushed screen comes last. */
export function tapLabel(label) {
  return tapElement(screen.getAllByLabelText(label).at(-1))
}

export function tapTestId(testId) {
  return tapElement(screen.getByTestId(testId))
}

export function tapButton(name) {
  return tapElement(screen.getByRole('button', { name }))
}

export function longPressTestId(testId) {
  return fireEventAndWait(screen.getByTestId(testId), 'longPress')
}

export function typeText(label, text) {
  return fireEventAndWait(screen.getByLabelText(label), 'changeText', text)
}
