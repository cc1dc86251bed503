import { act } from '@testing-library/react-native'

import { tapLabel } from '../phoneActions'
import { advanceTime, renderApps } from '../renderApps'
import { queryWatchElement, startQuickMatch, tapWatch } from '../watchActions'

const PROMPT_TITLE = 'Record goals and cards?'

async function startFreeMatch() {
  const apps = await renderApps({ subscription: 'free' })
  await startQuickMatch()
  return apps
}

async function tapTeamPane() {
  await tapWatch('team-home')
  await advanceTime(0)
}

describe('check 7: paywall', () => {
  test('a free user’s tap on a team pane opens no event screen', async () => {
    await startFreeMatch()
    await tapTeamPane()
    expect(queryWatchElement('event-type-screen')).toBeNull()
  })

  test('the phone shows a prompt that opens the paywall', async () => {
    const { phone } = await startFreeMatch()
    await tapTeamPane()
    await tapLabel('See plans')
    expect(phone.getByText('Leave the notebook at home')).toBeOnTheScreen()
  })

  test('an unreachable phone shows the prompt when it reconnects', async () => {
    const { phone, environment } = await startFreeMatch()
    act(() => environment.connection.setConnected(false))
    await tapTeamPane()
    expect(phone.queryByText(PROMPT_TITLE)).toBeNull()
    act(() => environment.connection.setConnected(true))
    await advanceTime(0)
    expect(phone.getByText(PROMPT_TITLE)).toBeOnTheScreen()
  })

  test('a purchase unlocks the running match on the watch', async () => {
    await startFreeMatch()
    await tapTeamPane()
    await tapLabel('See plans')
    await tapLabel('Start free trial')
    await tapTeamPane()
    expect(queryWatchElement('event-type-screen')).toBeOnTheScreen()
  })
})
