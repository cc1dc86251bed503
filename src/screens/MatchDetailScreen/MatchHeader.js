import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { useSelector } from 'react-redux'

import { AppBar, AppBarAction, getCompetitionName, MatchMenu } from '../../components'
import { useI18n } from '../../i18n'
import { selectIsSubscribed } from '../../redux'
import { Scoreboard } from './Scoreboard'

export function MatchHeader({ match, summary }) {
  const { t } = useI18n()
  const navigation = useNavigation()
  const isSubscribed = useSelector(selectIsSubscribed)
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const addEventAction = {
    icon: 'plus',
    label: t('matchDetail.events.add'),
    onPress: () => navigation.navigate('EventForm', { matchId: match.id }),
  }
  return (
    <>
      <AppBar
        title={getCompetitionName(match, t)}
        onBack={navigation.goBack}
        actions={
          <AppBarAction
            icon="dots-vertical"
            label={t('common.actions.more')}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      >
        <Scoreboard match={match} />
      </AppBar>
      <MatchMenu
        summary={isMenuOpen ? summary : null}
        actions={isSubscribed ? [addEventAction] : []}
        onDismiss={() => setIsMenuOpen(false)}
      />
    </>
  )
}
