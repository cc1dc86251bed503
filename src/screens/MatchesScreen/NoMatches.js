import { useNavigation } from '@react-navigation/native'

import { EmptyState } from '../../components'
import { useI18n } from '../../i18n'

/** The empty list, with the next step for `watchState`. */
export function NoMatches({ watchState }) {
  const { t } = useI18n()
  const navigation = useNavigation()
  const isSupported = watchState !== 'unsupported'
  const needsSetUp = ['unsupported', 'notPaired', 'notInstalled'].includes(watchState)
  const guideAction = {
    mode: 'tonal',
    label: t('matches.empty.guide'),
    onPress: () => navigation.navigate('WatchGuide'),
  }
  return (
    <EmptyState
      icon="whistle"
      title={isSupported ? t('matches.empty.title') : t('matches.watch.unsupported.label')}
      message={needsSetUp ? t(`matches.watch.${watchState}.help`) : t('matches.empty.message')}
      action={isSupported ? guideAction : undefined}
    />
  )
}
