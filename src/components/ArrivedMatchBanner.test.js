import { screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { buildEvent, buildMatch } from '../../test/matchBuilders'
import { launchPhone, tapLabel, tapTestId } from '../../test/phoneActions'
import { advanceTime } from '../../test/renderApps'

const MATCH = buildMatch({ events: [buildEvent()] })

async function sendFromWatch(environment, match) {
  const { transfer } = environment.createWatchServices()
  const stopTransfer = transfer.start('session-1')
  transfer.sendMatch(match.id, async () => ({ match, encodedWorkout: null }))
  await advanceTime(1000)
  stopTransfer()
}

test.each(['matches', 'settings'])('opens the match in one tap from the %s tab', async (tab) => {
  const { environment } = await launchPhone()
  await tapTestId(`tab-${tab}`)
  await sendFromWatch(environment, MATCH)

  await tapTestId('arrived-match')

  expect(screen.getByTestId('match-score')).toHaveTextContent('1–0')
})

test('announces the match', async () => {
  const { environment } = await launchPhone()

  await sendFromWatch(environment, MATCH)

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'New from your watch: Riverside v Oakfield',
  )
})

test('is gone once the match has been opened', async () => {
  const { environment } = await launchPhone()
  await sendFromWatch(environment, MATCH)

  await tapTestId('match-match-1')
  await tapLabel('Back')

  expect(screen.queryByTestId('arrived-match')).toBeNull()
})

test('does not offer a free user a match that is not the latest', async () => {
  const { environment } = await launchPhone({ matches: [MATCH], subscription: 'free' })

  await sendFromWatch(
    environment,
    buildMatch({ id: 'match-2', startedAt: '2026-12-19T14:00:00.000Z' }),
  )

  expect(screen.queryByTestId('arrived-match')).toBeNull()
})
