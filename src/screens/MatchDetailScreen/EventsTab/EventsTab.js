import { useNavigation } from '@react-navigation/native'

import { Button, EmptyState, ScrollContent } from '../../../components'
import { useI18n } from '../../../i18n'
import { MatchFacts } from '../MatchFacts'
import { Timeline } from './Timeline'

export function EventsTab({ match }) {
  const { t } = useI18n()
  const navigation = useNavigation()
  const isEmpty = match.kicks.length === 0 && match.events.every(({ deleted }) => deleted)
  const addButtonProps = {
    mode: 'tonal',
    icon: 'plus',
    label: t('matchDetail.events.add'),
    onPress: () => navigation.navigate('EventForm', { matchId: match.id }),
    testID: 'add-event',
  }
  return (
    <ScrollContent>
      {isEmpty ? (
        <EmptyState
          icon="soccer"
          title={t('matchDetail.events.emptyTitle')}
          message={t('matchDetail.events.emptyMessage')}
          action={addButtonProps}
        />
      ) : (
        <>
          <Timeline match={match} />
          <Button {...addButtonProps} />
        </>
      )}
      <MatchFacts match={match} />
    </ScrollContent>
  )
}
