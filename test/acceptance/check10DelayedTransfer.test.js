import { act } from '@testing-library/react-native'

import { buildPreset } from '../matchBuilders'
import { advanceTime, renderApps } from '../renderApps'
import {
  endPeriod,
  finishMatch,
  getWatchElement,
  recordEvent,
  startNextPeriod,
  startPresetMatch,
} from '../watchActions'

const EMPTY_LIST_TEXT = /No matches yet/
// The prefix is followed by a match id, which has a hyphen of its own.
const MATCH_CARD_ID = /^match-\w+-\w+$/

async function setBluetooth({ environment }, isOn) {
  await act(async () => environment.connection.setConnected(isOn))
  await advanceTime(0)
}

async function finishMatchWithBluetoothOff() {
  const apps = await renderApps({ presets: [{ ...buildPreset({ periodMin: 1 }), squad: [] }] })
  await setBluetooth(apps, false)
  await startPresetMatch('preset-1')
  await recordEvent({ side: 'home', type: 'goal' })
  await endPeriod()
  await startNextPeriod()
  await endPeriod()
  await finishMatch()
  await advanceTime(0)
  return apps
}

describe('check 10: delayed transfer', () => {
  test('the match waits on the watch while Bluetooth is off', async () => {
    const { phone } = await finishMatchWithBluetoothOff()
    expect(getWatchElement('transfer-status')).toHaveTextContent(/Waiting/)
    expect(phone.getByText(EMPTY_LIST_TEXT)).toBeOnTheScreen()
  })

  test('the match appears in the phone list when Bluetooth is on again', async () => {
    const apps = await finishMatchWithBluetoothOff()
    await setBluetooth(apps, true)
    expect(apps.phone.getByTestId(MATCH_CARD_ID)).toHaveTextContent(/Riverside.*Oakfield/)
    expect(getWatchElement('transfer-status')).toHaveTextContent(/Saved on your phone/)
  })

  test('the match survives a restart of the watch app while it waits', async () => {
    const apps = await finishMatchWithBluetoothOff()
    await apps.restartApp('watch')
    await setBluetooth(apps, true)
    expect(apps.phone.getByTestId(MATCH_CARD_ID)).toBeOnTheScreen()
  })

  test('the match appears once when a copy and an acknowledgement are lost', async () => {
    const apps = await finishMatchWithBluetoothOff()
    const { toPhone, toWatch } = apps.environment.connection
    toPhone.dropNext()
    toWatch.dropNext()
    await setBluetooth(apps, true)
    expect(apps.phone.getByText(EMPTY_LIST_TEXT)).toBeOnTheScreen()
    // The retries are at 5 s and 15 s.
    await advanceTime(15_000)
    expect(apps.phone.getByTestId(MATCH_CARD_ID)).toBeOnTheScreen()
    expect(getWatchElement('transfer-status')).toHaveTextContent(/Saved on your phone/)
  })
})
