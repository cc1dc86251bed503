import { buildEvent, buildMatch } from '../matchBuilders'
import { launchPhone, tapLabel, tapTestId } from '../phoneActions'
import { getColumnRows, getElementText } from '../reportText'

const GOAL = buildEvent({ id: 'goal-1', playerNumber: 9, playerName: 'Okafor' })

describe('after a subscriber marks the only goal as a penalty and exports the report', () => {
  let printJob
  let sharedFile

  beforeAll(async () => {
    const { environment } = await launchPhone({ matches: [buildMatch({ events: [GOAL] })] })
    await tapTestId('match-match-1')
    await tapTestId('event-goal-1')
    await tapLabel('Penalty')
    await tapLabel('Save')

    await tapLabel('Report PDF')
    await tapLabel('Preview report')
    await tapLabel('Share PDF')

    printJob = environment.phone.print.jobs[0]
    sharedFile = environment.phone.share.sharedFiles[0]
  })

  test('the third tap shares a PDF named after the date and the teams', () => {
    expect(sharedFile).toMatchObject({
      name: expect.stringMatching(/^2027-01-\d\d_Riverside_Oakfield\.pdf$/),
      mimeType: 'application/pdf',
    })
  })

  test('the page is A4', () => {
    expect(printJob).toMatchObject({ width: 595, height: 842 })
  })

  test('"(pen)" is beside the goal in the home column', () => {
    expect(getColumnRows(sharedFile.text, 'goals', 'home')).toEqual(['11′ 9 Okafor (pen) 1–0'])
  })

  test('the away column has no goal', () => {
    expect(getColumnRows(sharedFile.text, 'goals', 'away')).toEqual(['None'])
  })

  test('each team has its totals', () => {
    expect(getElementText(sharedFile.text, 'totals')).toContain(
      'Riverside 1 0 0 0 0 Oakfield 0 0 0 0 0',
    )
  })

  test('the referee and both teams have signature lines', () => {
    expect(getElementText(sharedFile.text, 'signatures')).toBe(
      'Signatures Referee Team representative Riverside Team representative Oakfield',
    )
  })
})
