import { useNavigation } from '@react-navigation/native'
import { useEffect, useState } from 'react'
import { useDispatch } from 'react-redux'

import {
  AppBar,
  EmptyState,
  LoadingState,
  MatchLoader,
  ScrollContent,
  SubscriptionLock,
} from '../../components'
import { useI18n } from '../../i18n'
import { createReplay, openReplay } from '../../redux'
import { ReplayPlayer } from './ReplayPlayer'

const LOADING_RESULT = { status: 'loading' }
const STATUS_ICONS = {
  expired: 'timer-sand-complete',
  unreadable: 'file-alert-outline',
  failed: 'alert-circle-outline',
}

function StoredReplay({ match }) {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const [{ status, script, expiresAt }, setResult] = useState(LOADING_RESULT)

  useEffect(() => {
    dispatch(openReplay(match)).then(setResult)
  }, [dispatch, match])

  async function recreateReplay() {
    setResult(LOADING_RESULT)
    setResult(await dispatch(createReplay(match)))
  }

  if (status === 'loading') return <LoadingState />
  if (status === 'ready') return <ReplayPlayer script={script} expiresAt={expiresAt} />
  return (
    <ScrollContent>
      <EmptyState
        icon={STATUS_ICONS[status]}
        title={t(`replay.${status}.title`)}
        message={t(`replay.${status}.message`)}
        action={{
          label: status === 'failed' ? t('common.actions.retry') : t('replay.create'),
          onPress: recreateReplay,
        }}
      />
    </ScrollContent>
  )
}

export function ReplayScreen({ route }) {
  const { t } = useI18n()
  const navigation = useNavigation()
  return (
    <MatchLoader matchId={route.params.matchId} title={t('replay.title')}>
      {(match) => (
        <>
          <AppBar title={t('replay.title')} onBack={navigation.goBack} />
          <SubscriptionLock title={t('replay.locked.title')} message={t('replay.locked.message')}>
            <StoredReplay key={match.revision} match={match} />
          </SubscriptionLock>
        </>
      )}
    </MatchLoader>
  )
}
