import { advanceTime } from '../renderApps'
import { MINUTE_MS, pauseFor, renderWatchMatch } from '../renderWatchMatch'
import { getWatchElement, togglePause } from '../watchActions'

describe('a pause across 45:00', () => {
  /** Pauses at 44:30 and returns at 45:40. */
  async function pauseAcrossRegulationEnd() {
    const apps = await renderWatchMatch()
    await advanceTime(44.5 * MINUTE_MS)
    await togglePause()
    await advanceTime(70_000)
    return apps
  }

  test('keeps the main clock frozen and the stoppage clock running', async () => {
    await pauseAcrossRegulationEnd()
    expect(getWatchElement('main-clock')).toHaveTextContent('44:30')
    expect(getWatchElement('stoppage-clock')).toHaveTextContent('+1:10')
  })

  test('holds the period-end vibration until play resumes', async () => {
    const { getAlertTimes } = await pauseAcrossRegulationEnd()
    await togglePause()
    expect(getAlertTimes('periodEnd')).toEqual([2740])
  })

  test('counts the lost time once', async () => {
    await pauseAcrossRegulationEnd()
    await togglePause()
    expect(getWatchElement('status-line')).toHaveTextContent('Added 2 min')
    expect(getWatchElement('added-clock')).toHaveTextContent('+0:40')
  })
})

describe('a pause within added time', () => {
  /** Pauses for 50 s in regulation time, and for 20 s from 1 s into the added minute. */
  async function pauseInAddedTime() {
    const apps = await renderWatchMatch({ periodMin: 1 })
    await pauseFor(50_000)
    await advanceTime(11_000)
    await pauseFor(20_000)
    return apps
  }

  test('increases the added time', async () => {
    await pauseInAddedTime()
    expect(getWatchElement('status-line')).toHaveTextContent('Added 2 min')
  })

  test('moves the added-time vibrations to the new end', async () => {
    const { getAlertTimes } = await pauseInAddedTime()
    await advanceTime(2 * MINUTE_MS)
    expect(getAlertTimes('addedTimeWarning')).toEqual([150])
    expect(getAlertTimes('addedTimeEnd')).toEqual([180])
  })
})
