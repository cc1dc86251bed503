import { act, screen } from '@testing-library/react-native'

import { buildEvent, buildMatch } from '../../../test/matchBuilders'
import { launchPhone, tapLabel, tapTestId, typeText } from '../../../test/phoneActions'
import { UNRECORDED_MATCH } from '../../../test/reportMatches'
import { getColumnRows, getElementText } from '../../../test/reportText'

const CARD_WITHOUT_OFFENCE = buildEvent({ id: 'card-1', type: 'yellow', playerNumber: 7 })

async function openReport(overrides, options) {
  const apps = await launchPhone({ matches: [buildMatch(overrides)], ...options })
  await tapTestId('match-match-1')
  await tapTestId('open-report')
  return { ...apps, fakes: apps.environment.phone }
}

async function openPreview(overrides, options) {
  const apps = await openReport(overrides, options)
  await tapLabel('Preview report')
  return apps
}

function getPreviewHtml() {
  return screen.getByTestId('report-viewer').props.html
}

describe('the form', () => {
  test('starts with the referee name from Settings', async () => {
    await openReport({}, { settings: { refereeName: 'Alex Morgan' } })

    expect(screen.getByLabelText('Referee')).toHaveDisplayValue('Alex Morgan')
  })

  test('saves its values with the match', async () => {
    const { restartApp } = await openReport()

    await typeText('Venue', 'Mill Lane')
    await tapLabel('Preview report')
    await restartApp('phone')
    await tapTestId('match-match-1')

    expect(screen.getByText('Mill Lane')).toBeOnTheScreen()
  })

  test('makes the first referee name entered the default', async () => {
    const { restartApp } = await openReport()

    await typeText('Referee', 'Alex Morgan')
    await tapLabel('Preview report')
    await restartApp('phone')
    await tapTestId('tab-settings')

    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Alex Morgan')
  })

  test('takes the team names of a Quick match', async () => {
    await openReport(UNRECORDED_MATCH)

    await typeText('Home team', 'Hornets')
    await tapLabel('Preview report')

    expect(getElementText(getPreviewHtml(), 'result')).toContain('Home Hornets')
  })

  test('takes the reason for an abandonment', async () => {
    await openReport({
      abandonment: { periodIndex: 0, clockSec: 60, matchPhase: 'play', reason: '' },
    })

    await typeText('Reason for abandoning', 'Fog')
    await tapLabel('Preview report')

    expect(getElementText(getPreviewHtml(), 'result')).toContain('Reason Fog')
  })

  test('explains a venue that is too long', async () => {
    await openReport()

    await typeText('Venue', 'x'.repeat(81))
    await tapLabel('Preview report')

    expect(screen.getByText('Use at most 80 characters')).toBeOnTheScreen()
  })

  test('shows a failed save', async () => {
    const { fakes } = await openReport()
    fakes.files.faults.isDiskFull = true

    await typeText('Venue', 'Mill Lane')
    await tapLabel('Preview report')

    expect(screen.getByText(/^Your changes could not be saved/)).toBeOnTheScreen()
  })

  test('asks before discarding typed text', async () => {
    await openReport()

    await typeText('Venue', 'Mill Lane')
    await tapLabel('Back')

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
  })

  test('returns to the match after a discard', async () => {
    await openReport()

    await typeText('Venue', 'Mill Lane')
    await tapLabel('Back')
    await tapLabel('Discard')

    expect(screen.getByLabelText('Report PDF')).toBeOnTheScreen()
  })
})

describe('a card without an offence', () => {
  async function addOffence() {
    await tapTestId('incomplete-card-card-1')
    await tapLabel('Dissent')
  }

  test('is pointed out on the form', async () => {
    await openReport({ events: [CARD_WITHOUT_OFFENCE] })

    expect(
      screen.getByLabelText('Caution, 11′, No. 7 · Riverside, Add the offence'),
    ).toBeOnTheScreen()
  })

  test('is pointed out on the preview', async () => {
    await openPreview({ events: [CARD_WITHOUT_OFFENCE] })

    expect(screen.getByText('1 card has details missing')).toBeOnTheScreen()
  })

  test('is completed from its row', async () => {
    await openReport({ events: [CARD_WITHOUT_OFFENCE] }, { settings: { showsOffenceCodes: true } })

    await addOffence()
    await tapLabel('Preview report')

    expect(getColumnRows(getPreviewHtml(), 'cautions', 'home')).toEqual(['11′ No. 7 Dissent C2'])
  })

  test('is completed without losing typed text', async () => {
    await openReport({ events: [CARD_WITHOUT_OFFENCE] })

    await typeText('Venue', 'Mill Lane')
    await addOffence()

    expect(screen.getByLabelText('Venue')).toHaveDisplayValue('Mill Lane')
  })
})

test('Show all lists the incomplete cards after the third', async () => {
  await openReport({ events: Array.from({ length: 5 }, () => buildEvent({ type: 'yellow' })) })

  await tapLabel('Show all')

  expect(screen.getAllByTestId(/^incomplete-card-/)).toHaveLength(5)
})

test('offers the sending-off offences for a red card', async () => {
  await openReport({ events: [{ ...CARD_WITHOUT_OFFENCE, type: 'red' }] })

  await tapTestId('incomplete-card-card-1')

  expect(screen.getByLabelText('Violent conduct')).toBeOnTheScreen()
})

test('opens the form of a card without a player', async () => {
  await openReport({ events: [{ ...CARD_WITHOUT_OFFENCE, playerNumber: null }] })

  await tapTestId('incomplete-card-card-1')

  expect(screen.getByLabelText('Shown to, Number')).toBeOnTheScreen()
})

describe('the preview', () => {
  test('shows the HTML that is printed', async () => {
    const { fakes } = await openPreview()

    await tapLabel('Share PDF')

    expect(fakes.print.jobs[0].html).toBe(getPreviewHtml())
  })

  test.each([
    ['print', /^The PDF could not be created/],
    ['share', /^The PDF could not be shared/],
  ])('explains a failure to %s', async (serviceName, expectedMessage) => {
    const { fakes } = await openPreview()
    fakes[serviceName].isFailing = true

    await tapLabel('Share PDF')

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  })

  test('shares on a second attempt after a failure', async () => {
    const { fakes } = await openPreview()
    fakes.print.isFailing = true
    await tapLabel('Share PDF')
    fakes.print.isFailing = false

    await tapLabel('Share PDF')

    expect(fakes.share.sharedFiles).toHaveLength(1)
  })

  test('closes to the match without a question once the form is saved', async () => {
    await openReport()
    await typeText('Venue', 'Mill Lane')
    await tapLabel('Preview report')

    await tapLabel('Close')

    expect(screen.getByLabelText('Report PDF')).toBeOnTheScreen()
  })

  test('locks when the subscription lapses', async () => {
    const { fakes } = await openPreview()

    await act(async () => fakes.billing.setSubscription('expired'))

    expect(screen.getByText('Reports need a subscription')).toBeOnTheScreen()
  })
})
