import { StyleSheet, View } from 'react-native'
import { Icon, IconButton, Text, TouchableRipple, useTheme } from 'react-native-paper'
import Sortable from 'react-native-sortables'

import { useI18n } from '../../../i18n'
import { MIN_TOUCH_SIZE, useThemedStyles } from '../../../theme'
import { ShirtNumber } from '../ShirtNumber'

/** `actions` is [{ name, label, onPress }]: the menu's entries, offered to screen readers too. */
export function PlayerRow({ player, kitColors, actions, onPress, onOpenMenu }) {
  const { t } = useI18n()
  const { colors } = useTheme()
  const styles = useThemedStyles(createStyles)

  function runAction({ nativeEvent: { actionName } }) {
    actions.find(({ name }) => name === actionName).onPress()
  }

  return (
    <View style={styles.row}>
      <Sortable.Handle>
        <View aria-hidden style={styles.handle} testID="player-handle">
          <Icon source="drag-vertical" size={24} color={colors.onSurfaceVariant} />
        </View>
      </Sortable.Handle>
      <TouchableRipple
        role="button"
        aria-label={t('squad.playerLabel', { number: player.number, name: player.name })}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={runAction}
        style={styles.player}
        onPress={onPress}
        onLongPress={onOpenMenu}
        testID="player-row"
      >
        <View style={styles.content}>
          <ShirtNumber number={player.number} kitColors={kitColors} />
          <Text variant="bodyLarge" numberOfLines={2} style={styles.name}>
            {player.name}
          </Text>
        </View>
      </TouchableRipple>
      <IconButton
        icon="dots-vertical"
        accessibilityLabel={t('squad.moreOptions', { name: player.name })}
        style={styles.menuButton}
        onPress={onOpenMenu}
        testID="player-menu"
      />
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: 12,
      backgroundColor: colors.surface,
    },
    handle: { alignItems: 'center', justifyContent: 'center', width: 44, height: 52 },
    player: { flex: 1 },
    content: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
    name: { flexShrink: 1 },
    menuButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, margin: 0 },
  })
