import { useEffect, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import {
  AppBar,
  Button,
  DeleteMatchDialog,
  getCompetitionName,
  MatchLoader,
  ScrollContent,
} from '../../components'
import { useI18n } from '../../i18n'
import {
  dismissArrivedMatch,
  selectArrivedMatchId,
  selectIsSubscribed,
  selectLatestMatchId,
  selectMatchSummaryById,
} from '../../redux'
import { ExportBar } from './ExportBar'
import { LockedFeatures } from './LockedFeatures'
import { MatchFacts } from './MatchFacts'
import { MatchHeader } from './MatchHeader'
import { MatchTabs } from './MatchTabs'

function DeleteMatchButton({ summary }) {
  const { t } = useI18n()
  const [isConfirming, setIsConfirming] = useState(false)
  return (
    <>
      <Button
        mode="destructive"
        label={t('matches.menu.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteMatchDialog summary={summary} onDismiss={() => setIsConfirming(false)} />
      )}
    </>
  )
}

function MatchDetail({ match, summary }) {
  const isSubscribed = useSelector(selectIsSubscribed)
  return (
    <>
      <MatchHeader match={match} summary={summary} />
      {isSubscribed ? (
        <>
          <MatchTabs match={match} />
          <ExportBar matchId={match.id} />
        </>
      ) : (
        <ScrollContent>
          <MatchFacts match={match} />
          <LockedFeatures />
        </ScrollContent>
      )}
    </>
  )
}

export function MatchDetailScreen({ navigation, route }) {
  const { matchId } = route.params
  const { t } = useI18n()
  const dispatch = useDispatch()
  const summary = useSelector((state) => selectMatchSummaryById(state, matchId))
  const isNewlyArrived = useSelector((state) => selectArrivedMatchId(state) === matchId)
  const isUnlocked = useSelector(
    (state) => selectIsSubscribed(state) || selectLatestMatchId(state) === matchId,
  )
  const isDeleted = !summary

  useEffect(() => {
    if (isNewlyArrived) dispatch(dismissArrivedMatch())
  }, [isNewlyArrived, dispatch])

  useEffect(() => {
    if (isDeleted) navigation.goBack()
  }, [isDeleted, navigation])

  if (isDeleted) return <AppBar title="" onBack={navigation.goBack} />

  const title = getCompetitionName(summary, t)
  if (!isUnlocked) {
    return (
      <>
        <AppBar title={title} onBack={navigation.goBack} />
        <ScrollContent>
          <LockedFeatures />
        </ScrollContent>
      </>
    )
  }
  return (
    <MatchLoader
      matchId={matchId}
      title={title}
      failureActions={<DeleteMatchButton summary={summary} />}
    >
      {(match) => <MatchDetail match={match} summary={summary} />}
    </MatchLoader>
  )
}
