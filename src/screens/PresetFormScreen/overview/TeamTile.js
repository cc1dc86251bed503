import { useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'

import { Kit } from '../../../components'
import { useI18n } from '../../../i18n'
import { CARD_RADIUS, useThemedStyles } from '../../../theme'
import { formatKitName } from '../kits'
import { useDraftTeam } from '../useDraftTeam'

export function TeamTile({ side, onPress }) {
  const { t, isRightToLeft } = useI18n()
  const { colors } = useTheme()
  const styles = useThemedStyles(createStyles)
  const { name, kitColors } = useDraftTeam(side)
  const players = useWatch({ name: `${side}Players` })
  const isNamed = useWatch({ name: `${side}Name` }).trim() !== ''
  const emptySquadText = isNamed ? t('presets.form.addSquad') : t('presets.form.setUpTeam')
  const squadText =
    players.length > 0 ? t('presets.list.playerCount', { count: players.length }) : emptySquadText
  const labelParts = [t(`presets.team.title.${side}`), name, formatKitName(kitColors, t), squadText]

  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={labelParts.join(', ')}
      style={styles.tile}
      onPress={onPress}
      testID={`team-tile-${side}`}
    >
      <View style={styles.content}>
        <Kit colors={kitColors} size={60} />
        <Text
          variant="titleMedium"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
          style={styles.name}
        >
          {name}
        </Text>
        <View style={styles.link}>
          <Text variant="labelMedium" maxFontSizeMultiplier={1.5} style={styles.linkText}>
            {squadText}
          </Text>
          <Icon
            source={isRightToLeft ? 'chevron-left' : 'chevron-right'}
            size={16}
            color={colors.primary}
          />
        </View>
      </View>
    </TouchableRipple>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    tile: { flex: 1, borderRadius: CARD_RADIUS, backgroundColor: colors.surface },
    content: { alignItems: 'center', gap: 2, paddingHorizontal: 6, paddingVertical: 12 },
    name: { maxWidth: '100%', textAlign: 'center' },
    link: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
    linkText: { flexShrink: 1, textAlign: 'center', color: colors.primary },
  })
