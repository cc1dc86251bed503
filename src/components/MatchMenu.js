import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'

import { useI18n } from '../i18n'
import { ActionMenu } from './ActionMenu'
import { DeleteMatchDialog } from './DeleteMatchDialog'
import { getFixtureName } from './matchText'

/** The menu of the match of `summary`, open while it is not null. `actions` are listed first. */
export function MatchMenu({ summary, actions = [], onDismiss }) {
  const { t } = useI18n()
  const navigation = useNavigation()
  const [summaryToDelete, setSummaryToDelete] = useState(null)
  const editAction = {
    icon: 'pencil-outline',
    label: t('matches.menu.edit'),
    onPress: () => navigation.navigate('MatchForm', { matchId: summary.id }),
  }
  const deleteAction = {
    icon: 'delete-outline',
    label: t('matches.menu.delete'),
    isDestructive: true,
    onPress: () => setSummaryToDelete(summary),
  }
  return (
    <>
      {summary && (
        <ActionMenu
          visible
          title={getFixtureName(summary, t)}
          actions={[...actions, editAction, deleteAction]}
          onDismiss={onDismiss}
        />
      )}
      {summaryToDelete && (
        <DeleteMatchDialog summary={summaryToDelete} onDismiss={() => setSummaryToDelete(null)} />
      )}
    </>
  )
}
