import { StyleSheet, View } from 'react-native'
import { Icon, IconButton, Text, TouchableRipple, useTheme } from 'react-native-paper'
import { useSelector } from 'react-redux'

import { getFixtureName, Kit } from '../../components'
import { useI18n } from '../../i18n'
import { selectIsPresetOnWatch, selectWatchStatus } from '../../redux'
import { CARD_RADIUS, MIN_TOUCH_SIZE, SCREEN_PADDING, useThemedStyles } from '../../theme'

const SYNC_ICONS = {
  received: 'check-circle',
  sending: 'sync',
  waiting: 'clock-outline',
  noWatch: 'cellphone',
}

function selectSyncStatus(state, presetId) {
  const watchStatus = selectWatchStatus(state)
  if (selectIsPresetOnWatch(state, presetId)) return 'received'
  if (watchStatus?.isReachable) return 'sending'
  return watchStatus && !watchStatus.isPaired ? 'noWatch' : 'waiting'
}

export function PresetCard({ preset, onPress, onOpenMenu }) {
  const { t } = useI18n()
  const { colors } = useTheme()
  const styles = useThemedStyles(createStyles)
  const syncStatus = useSelector((state) => selectSyncStatus(state, preset.id))

  const syncText = t(`presets.watchStatus.${syncStatus}`)
  const syncColor = syncStatus === 'received' ? colors.primary : colors.onSurfaceVariant
  const teams = getFixtureName(preset, t)
  const details = [
    t('presets.aSide', { size: preset.teamSize }),
    t('presets.list.timing', { periods: preset.periods, minutes: preset.periodMin }),
    preset.squad.length > 0 && t('presets.list.playerCount', { count: preset.squad.length }),
  ].filter(Boolean)

  return (
    <View style={styles.card}>
      <TouchableRipple
        role="button"
        aria-label={[preset.name, teams, ...details, syncText].join(', ')}
        accessibilityActions={[{ name: 'longpress', label: t('common.actions.more') }]}
        onAccessibilityAction={onOpenMenu}
        onPress={onPress}
        onLongPress={onOpenMenu}
        testID="preset-card"
      >
        <View style={styles.content}>
          <View style={styles.header}>
            <View style={styles.kits}>
              <Kit colors={preset.homeColors} size={36} />
              <Kit colors={preset.awayColors} size={36} />
            </View>
            <View style={styles.titles}>
              <Text variant="titleMedium" numberOfLines={3}>
                {preset.name}
              </Text>
              <Text variant="bodyMedium" numberOfLines={2} style={styles.teams}>
                {teams}
              </Text>
            </View>
          </View>
          <View style={styles.details}>
            {details.map((detail) => (
              <View key={detail} style={styles.detail}>
                <Text variant="labelMedium">{detail}</Text>
              </View>
            ))}
          </View>
          <View style={styles.sync}>
            <Icon source={SYNC_ICONS[syncStatus]} size={16} color={syncColor} />
            <Text variant="labelMedium" style={[styles.syncText, { color: syncColor }]}>
              {syncText}
            </Text>
          </View>
        </View>
      </TouchableRipple>
      <IconButton
        icon="dots-vertical"
        accessibilityLabel={t('presets.list.moreOptions', { name: preset.name })}
        style={styles.menuButton}
        onPress={onOpenMenu}
        testID="preset-menu"
      />
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { borderRadius: CARD_RADIUS, backgroundColor: colors.surface, overflow: 'hidden' },
    content: { gap: 12, padding: SCREEN_PADDING },
    header: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingEnd: 28 },
    kits: { flexDirection: 'row' },
    titles: { flex: 1, alignItems: 'flex-start' },
    teams: { color: colors.onSurfaceVariant },
    details: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    detail: {
      paddingHorizontal: 8,
      paddingVertical: 4,
      borderRadius: 8,
      backgroundColor: colors.surfaceVariant,
    },
    sync: { flexDirection: 'row', alignItems: 'center', gap: 6 },
    syncText: { flexShrink: 1 },
    menuButton: {
      position: 'absolute',
      top: 12,
      end: 0,
      width: MIN_TOUCH_SIZE,
      height: MIN_TOUCH_SIZE,
      margin: 0,
    },
  })
