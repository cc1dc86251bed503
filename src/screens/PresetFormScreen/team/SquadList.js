import { useState } from 'react'
import { AccessibilityInfo } from 'react-native'
import Sortable from 'react-native-sortables'

import { ActionMenu, ConfirmationDialog } from '../../../components'
import { useI18n } from '../../../i18n'
import { movePlayer } from '../../../squad'
import { PlayerRow } from './PlayerRow'

/** `scrollViewRef` is the animated ref of the enclosing scroll view, which scrolls during a drag. */
export function SquadList({ players, kitColors, scrollViewRef, onChange, onEdit }) {
  const { t } = useI18n()
  const [menuPlayer, setMenuPlayer] = useState(null)
  const [playerToDelete, setPlayerToDelete] = useState(null)

  function moveToIndex(fromIndex, toIndex) {
    onChange(movePlayer(players, fromIndex, toIndex))
    AccessibilityInfo.announceForAccessibility(
      t('squad.moved', {
        name: players[fromIndex].name,
        position: toIndex + 1,
        total: players.length,
      }),
    )
  }

  function confirmDeletion() {
    onChange(players.filter(({ id }) => id !== playerToDelete.id))
    setPlayerToDelete(null)
  }

  function getActions(player) {
    const index = players.findIndex(({ id }) => id === player.id)
    return [
      {
        name: 'edit',
        icon: 'pencil-outline',
        label: t('common.actions.edit'),
        onPress: () => onEdit(player),
      },
      index > 0 && {
        name: 'moveUp',
        icon: 'arrow-up',
        label: t('squad.moveUp'),
        onPress: () => moveToIndex(index, index - 1),
      },
      index < players.length - 1 && {
        name: 'moveDown',
        icon: 'arrow-down',
        label: t('squad.moveDown'),
        onPress: () => moveToIndex(index, index + 1),
      },
      {
        name: 'delete',
        icon: 'delete-outline',
        label: t('common.actions.delete'),
        isDestructive: true,
        onPress: () => setPlayerToDelete(player),
      },
    ].filter(Boolean)
  }

  return (
    <>
      <Sortable.Grid
        data={players}
        customHandle
        rowGap={4}
        overDrag="vertical"
        activeItemScale={1.02}
        dragActivationDelay={0}
        // By default, a movement of 5 dp before the next frame cancels the drag.
        dragActivationFailOffset={Infinity}
        scrollableRef={scrollViewRef}
        renderItem={({ item: player }) => (
          <PlayerRow
            player={player}
            kitColors={kitColors}
            actions={getActions(player)}
            onPress={() => onEdit(player)}
            onOpenMenu={() => setMenuPlayer(player)}
          />
        )}
        onDragEnd={({ fromIndex, toIndex }) => moveToIndex(fromIndex, toIndex)}
      />
      {menuPlayer && (
        <ActionMenu
          visible
          title={menuPlayer.name}
          actions={getActions(menuPlayer)}
          onDismiss={() => setMenuPlayer(null)}
        />
      )}
      {playerToDelete && (
        <ConfirmationDialog
          visible
          title={t('squad.deleteTitle', { name: playerToDelete.name })}
          message={t('squad.deleteMessage', { number: playerToDelete.number })}
          confirmLabel={t('common.actions.delete')}
          isDestructive
          onConfirm={confirmDeletion}
          onCancel={() => setPlayerToDelete(null)}
        />
      )}
    </>
  )
}
