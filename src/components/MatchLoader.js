import { useNavigation } from '@react-navigation/native'
import { useCallback, useEffect, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { useI18n } from '../i18n'
import { loadMatch, selectMatchRecord } from '../redux'
import { AppBar } from './AppBar'
import { EmptyState } from './EmptyState'
import { LoadingState } from './LoadingState'
import { ScrollContent } from './ScrollContent'

/**
 * Reads a match's file and renders children(match). Until then it renders a screen titled `title`
 * with the loading state, or the failure with a retry button followed by `failureActions`.
 */
export function MatchLoader({ matchId, title, failureActions, children }) {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const match = useSelector((state) => selectMatchRecord(state, matchId))
  const [hasFailed, setHasFailed] = useState(false)
  const isLoaded = Boolean(match)

  const readMatch = useCallback(
    () => dispatch(loadMatch(matchId)).catch(() => setHasFailed(true)),
    [dispatch, matchId],
  )

  useEffect(() => {
    if (!isLoaded) readMatch()
  }, [isLoaded, readMatch])

  function retryRead() {
    setHasFailed(false)
    readMatch()
  }

  if (isLoaded) return children(match)
  return (
    <>
      <AppBar title={title} onBack={navigation.goBack} />
      {hasFailed ? (
        <ScrollContent>
          <EmptyState
            icon="file-alert-outline"
            title={t('matchDetail.unreadable.title')}
            message={t('matchDetail.unreadable.message')}
            action={{ label: t('common.actions.retry'), onPress: retryRead }}
          >
            {failureActions}
          </EmptyState>
        </ScrollContent>
      ) : (
        <LoadingState />
      )}
    </>
  )
}
