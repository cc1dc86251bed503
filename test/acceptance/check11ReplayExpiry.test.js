import { screen } from '@testing-library/react-native'

import { buildEvent, buildMatch } from '../matchBuilders'
import { launchPhone, tapLabel, tapTestId } from '../phoneActions'

const HOUR_MS = 60 * 60 * 1000
const EXPIRED_TITLE = 'Video expired — create again'

/** Creates a replay, returns to the match and lets `hourCount` hours pass. */
async function createAgedReplay(hourCount) {
  const apps = await launchPhone({ matches: [buildMatch({ events: [buildEvent()] })] })
  await tapTestId('match-match-1')
  await tapTestId('open-replay')
  await tapLabel('Back')
  apps.environment.clock.shiftWallClock(hourCount * HOUR_MS)
  return apps
}

async function relaunchAndOpenReplay({ restartApp }) {
  await restartApp('phone')
  await tapTestId('match-match-1')
  await tapTestId('open-replay')
}

test('a replay made 25 hours ago shows "Video expired — create again"', async () => {
  await relaunchAndOpenReplay(await createAgedReplay(25))
  expect(screen.getByText(EXPIRED_TITLE)).toBeOnTheScreen()
})

test('a replay also expires while the app keeps running', async () => {
  await createAgedReplay(25)
  await tapTestId('open-replay')
  expect(screen.getByText(EXPIRED_TITLE)).toBeOnTheScreen()
})

test('a replay made 23 hours ago plays', async () => {
  await relaunchAndOpenReplay(await createAgedReplay(23))
  expect(screen.getByLabelText('Pause')).toBeOnTheScreen()
})

test.each([
  [23, ['match-1.json']],
  [25, []],
])('a launch after %i hours leaves the replay files %j', async (hourCount, expected) => {
  const { environment, restartApp } = await createAgedReplay(hourCount)
  await restartApp('phone')
  expect(await environment.phone.files.listFiles('replays')).toEqual(expected)
})

test('an expired replay that was created again can be reopened', async () => {
  const apps = await createAgedReplay(25)
  await relaunchAndOpenReplay(apps)
  await tapLabel('Create again')
  await relaunchAndOpenReplay(apps)
  expect(screen.getByLabelText('Pause')).toBeOnTheScreen()
})
