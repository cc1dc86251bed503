import { buildMatch, buildPresetSnapshot } from '../../../test/matchBuilders'
import { summarizeMatch } from '../../match'
import { getReportValues, hasReportChanges } from './reportValues'

const LAST_WEEK = { startedAt: '2027-01-02T14:00:00.000Z', competition: 'Vase', venue: 'Mill Lane' }
const NEXT_WEEK = { startedAt: '2027-01-16T14:00:00.000Z', competition: 'Shield', venue: 'The Rec' }

/** `otherMatches` is sorted newest first. */
function getValues(overrides, otherMatches = []) {
  const summaries = otherMatches.map((fields, index) =>
    summarizeMatch(buildMatch({ id: `other-${index}`, ...fields })),
  )
  return getReportValues(buildMatch(overrides), { summaries, defaultRefereeName: 'Alex Morgan' })
}

test('the referee defaults to the name in Settings', () => {
  expect(getValues().refereeName).toBe('Alex Morgan')
})

test('a saved referee takes precedence over Settings', () => {
  expect(getValues({ refereeName: 'Priya Shah' }).refereeName).toBe('Priya Shah')
})

test('the competition and venue default to those of the last match with the preset', () => {
  expect(getValues({}, [NEXT_WEEK, LAST_WEEK])).toMatchObject({
    competition: 'Vase',
    venue: 'Mill Lane',
  })
})

test('a match without entered details is skipped', () => {
  expect(getValues({}, [{ startedAt: '2027-01-09T10:00:00.000Z' }, LAST_WEEK]).venue).toBe(
    'Mill Lane',
  )
})

test('a later match gives the defaults when no earlier one does', () => {
  expect(getValues({}, [NEXT_WEEK]).venue).toBe('The Rec')
})

test('a match with another preset gives no defaults', () => {
  const presetSnapshot = buildPresetSnapshot({ id: 'preset-2' })
  expect(getValues({}, [{ ...LAST_WEEK, presetSnapshot }]).venue).toBe('')
})

test('an edited competition is kept', () => {
  expect(getValues({ competition: 'Friendly' }, [LAST_WEEK]).competition).toBe('Friendly')
})

test('a saved report takes no defaults', () => {
  expect(getValues({ refereeName: 'Priya Shah' }, [LAST_WEEK])).toMatchObject({
    competition: 'County Cup',
    venue: '',
  })
})

test('a default that is not yet saved is a change', () => {
  expect(hasReportChanges(buildMatch(), getValues())).toBe(true)
})

test('the saved values are no change', () => {
  const fields = { refereeName: 'Priya Shah', assistantNames: ['Chris Walker'] }
  expect(hasReportChanges(buildMatch(fields), getValues(fields))).toBe(false)
})
