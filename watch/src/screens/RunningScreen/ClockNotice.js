import { useSelector } from 'react-redux'

import { useI18n } from '../../../../src/i18n'
import { formatClock, getActiveSinBins } from '../../../../src/match'
import { formatPlayer, joinFacts, Notice, useTeams } from '../../components'
import { selectMatch } from '../../redux'
import { useLiveReadings } from './LiveReadings'

const REGULATION_END_NOTICE_SEC = 4
/** The referee looks at the watch only at the next lull after the vibration. */
const SIN_BIN_END_NOTICE_MS = 30_000

function listEndedSinBins(match, nowMs) {
  const activeIds = getActiveSinBins(match, nowMs).map(({ id }) => id)
  return getActiveSinBins(match, nowMs - SIN_BIN_END_NOTICE_MS).filter(
    ({ id }) => !activeIds.includes(id),
  )
}

/** Explains the vibration at the regulation end and at the end of a sin bin. */
export function ClockNotice() {
  const { t } = useI18n()
  const teams = useTeams()
  const match = useSelector(selectMatch)
  const { clocks, nowMs } = useLiveReadings()
  const { isAddedTime, addedClockSec, addedMin, regulationEndSec } = clocks

  if (isAddedTime && addedClockSec < REGULATION_END_NOTICE_SEC) {
    const values = { clock: formatClock(regulationEndSec), minutes: addedMin }
    const text = addedMin > 0 ? t('running.addMinutes', values) : t('running.addNothing', values)
    return <Notice isNarrow tone="warning" text={text} />
  }

  const players = listEndedSinBins(match, nowMs).map(({ side, playerNumber }) =>
    `${teams[side].code} ${formatPlayer(playerNumber)}`.trim(),
  )
  if (players.length === 0) return null
  return (
    <Notice
      isNarrow
      tone="primary"
      text={t('running.mayReturn', { players: joinFacts(...players) })}
    />
  )
}
