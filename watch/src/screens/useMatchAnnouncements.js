import { useEffect, useRef } from 'react'
import { AccessibilityInfo } from 'react-native'
import { useSelector } from 'react-redux'

import { useI18n } from '../../../src/i18n'
import { getScore } from '../../../src/match'
import { describeTeams } from '../components'
import { selectMatch, selectMatchState } from '../redux'

/** Announces `text` when it replaces another. A null text is never announced. */
function useAnnouncement(text, { isFirstTextSilent }) {
  const previousTextRef = useRef(text)
  useEffect(() => {
    const isSilent = text === null || (isFirstTextSilent && previousTextRef.current === null)
    if (!isSilent && text !== previousTextRef.current)
      AccessibilityInfo.announceForAccessibility(text)
    previousTextRef.current = text
  }, [text, isFirstTextSilent])
}

function formatScore(match, t) {
  if (!match?.isScoreRecorded) return null
  const { home, away } = describeTeams(match.presetSnapshot, t)
  const score = getScore(match.events)
  return t('score', {
    homeName: home.name,
    homeScore: score.home,
    awayName: away.name,
    awayScore: score.away,
  })
}

/** Tells a screen reader about each change of phase and score. */
export function useMatchAnnouncements() {
  const { t } = useI18n()
  const matchState = useSelector(selectMatchState)
  const scoreText = useSelector((state) => formatScore(selectMatch(state), t))
  const phaseText = matchState && matchState !== 'pre' ? t(`phases.${matchState}`) : null
  useAnnouncement(phaseText, { isFirstTextSilent: false })
  useAnnouncement(scoreText, { isFirstTextSilent: true })
}
