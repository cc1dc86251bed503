import { useMemo } from 'react'
import { useSelector } from 'react-redux'

import { useI18n } from '../../../src/i18n'
import { selectMatch } from '../redux'
import { describeTeams } from './teamNames'

/** Returns describeTeams for the current match. */
export function useTeams() {
  const { t } = useI18n()
  const { presetSnapshot } = useSelector(selectMatch)
  return useMemo(() => describeTeams(presetSnapshot, t), [presetSnapshot, t])
}
