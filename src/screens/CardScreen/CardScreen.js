import { useNavigation } from '@react-navigation/native'

import { AppBar, MatchLoader, SubscriptionLock } from '../../components'
import { useI18n } from '../../i18n'
import { CardEditor } from './CardEditor'

export function CardScreen({ route }) {
  const { t } = useI18n()
  const navigation = useNavigation()
  return (
    <MatchLoader matchId={route.params.matchId} title={t('card.title')}>
      {(match) => (
        <>
          <AppBar title={t('card.title')} onBack={navigation.goBack} />
          <SubscriptionLock title={t('card.locked.title')} message={t('card.locked.message')}>
            <CardEditor match={match} />
          </SubscriptionLock>
        </>
      )}
    </MatchLoader>
  )
}
