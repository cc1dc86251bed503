import { useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { useI18n } from '../../../../src/i18n'
import {
  formatClock,
  getClocks,
  getKickoffShiftRange,
  getLastPauseSec,
} from '../../../../src/match'
import { COLORS, useNowMs, useRouter, ValueEditor } from '../../components'
import { selectMatch, shiftKickoff, shortenLastPause } from '../../redux'

const FINE_STEP_SEC = 10
const COARSE_STEP_SEC = 30
const FINE_RANGE_SEC = 60
const INITIAL_PAUSE_SEC = 30

/** Returns the next multiple of the step in `direction` (1 or -1). Steps are finer around 0. */
function getSteppedSec(valueSec, direction) {
  const stepSec = Math.abs(valueSec + direction) < FINE_RANGE_SEC ? FINE_STEP_SEC : COARSE_STEP_SEC
  const round = direction > 0 ? Math.floor : Math.ceil
  return (round(valueSec / stepSec) + direction) * stepSec
}

/** Edits a duration within `range`. Nothing changes in the match until it is saved. */
function DurationEditor({ valueSec, range: { minSec, maxSec }, onChange, onSave, ...editorProps }) {
  const { t } = useI18n()
  const router = useRouter()

  function saveCorrection() {
    onSave()
    router.closeAll()
  }

  return (
    <ValueEditor
      decrease={{
        label: t('corrections.decrease'),
        isDisabled: valueSec <= minSec,
        onPress: () => onChange(Math.max(getSteppedSec(valueSec, -1), minSec)),
      }}
      increase={{
        label: t('corrections.increase'),
        isDisabled: valueSec >= maxSec,
        onPress: () => onChange(Math.min(getSteppedSec(valueSec, 1), maxSec)),
      }}
      confirm={{ label: t('actions.save'), onPress: saveCorrection }}
      onBack={router.close}
      {...editorProps}
    />
  )
}

/** Asks how long play really stopped, which is nearer to 0 than to the time that was forgotten. */
export function ShortenPauseScreen() {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const timedSec = getLastPauseSec(useSelector(selectMatch), useNowMs())
  const [pauseSec, setPauseSec] = useState(Math.min(INITIAL_PAUSE_SEC, timedSec))

  return (
    <DurationEditor
      testID="watch-shorten-pause-screen"
      title={t('corrections.pauseTitle')}
      value={formatClock(pauseSec)}
      color={COLORS.paused}
      detail={t('corrections.pauseWas', { clock: formatClock(timedSec) })}
      valueSec={pauseSec}
      range={{ minSec: 0, maxSec: timedSec }}
      onChange={setPauseSec}
      onSave={() => dispatch(shortenLastPause(pauseSec))}
    />
  )
}

export function ShiftKickoffScreen() {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const match = useSelector(selectMatch)
  const nowMs = useNowMs()
  const [shiftSec, setShiftSec] = useState(0)
  const shiftedClock = formatClock(getClocks(match, nowMs).elapsedClockSec + shiftSec)

  return (
    <DurationEditor
      testID="watch-shift-kickoff-screen"
      title={t('corrections.shiftTitle')}
      value={(shiftSec < 0 ? '−' : '+') + formatClock(Math.abs(shiftSec))}
      color={COLORS.running}
      detail={t('corrections.shiftResult', { clock: shiftedClock })}
      valueSec={shiftSec}
      range={getKickoffShiftRange(match, nowMs)}
      onChange={setShiftSec}
      onSave={() => dispatch(shiftKickoff(shiftSec))}
    />
  )
}
