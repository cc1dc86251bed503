import { tapLabel, tapTestId, typeText } from '../phoneActions'
import { advanceTime } from '../renderApps'
import { MINUTE_MS, renderWatchMatch } from '../renderWatchMatch'
import { getElementText } from '../reportText'
import {
  endPeriod,
  longPressWatch,
  openControls,
  recordEvent,
  startNextPeriod,
  tapWatch,
} from '../watchActions'

// The prefix is followed by a match id, which has a hyphen of its own.
const MATCH_CARD_ID = /^match-\w+-\w+$/

test('the report of a match abandoned in minute 54 gives the minute, score and reason', async () => {
  const { environment } = await renderWatchMatch()
  await recordEvent({ side: 'away', type: 'goal' })
  await endPeriod()
  await startNextPeriod()
  await advanceTime(8.5 * MINUTE_MS)
  await openControls()
  await tapWatch('open-abandon')
  await longPressWatch('confirm-abandon')
  await advanceTime(0)

  await tapTestId(MATCH_CARD_ID)
  await tapLabel('Report PDF')
  await typeText('Reason for abandoning', 'Waterlogged pitch')
  await tapLabel('Preview report')
  await tapLabel('Share PDF')

  const [report] = environment.phone.share.sharedFiles
  expect(getElementText(report.text, 'result')).toContain(
    'When abandoned 0–1 Result Abandoned Match abandoned at 54′ Reason Waterlogged pitch',
  )
})
