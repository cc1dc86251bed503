import { StyleSheet, View } from 'react-native'
import { Icon, IconButton, Text, TouchableRipple, useTheme } from 'react-native-paper'

import { getFixtureName } from '../../components'
import { useI18n } from '../../i18n'
import { MIN_TOUCH_SIZE, SCREEN_PADDING, useThemedStyles } from '../../theme'

/** Stays above the list, so the match is one tap away at any scroll offset or search query. */
export function ArrivedMatchBanner({ summary, onOpen, onDismiss }) {
  const { t } = useI18n()
  const { colors } = useTheme()
  const styles = useThemedStyles(createStyles)
  const fixture = getFixtureName(summary, t)
  return (
    <View aria-live="polite" style={styles.banner}>
      <TouchableRipple
        role="button"
        aria-label={t('matches.arrived.open', { fixture })}
        style={styles.touchable}
        onPress={() => onOpen(summary)}
        testID="arrived-match"
      >
        <View style={styles.row}>
          <Icon source="watch-import" size={28} color={colors.heroAccent} />
          <View style={styles.texts}>
            <Text variant="labelMedium" style={styles.caption}>
              {t('matches.arrived.title')}
            </Text>
            <Text variant="titleMedium" numberOfLines={1} style={styles.fixture}>
              {fixture}
            </Text>
          </View>
        </View>
      </TouchableRipple>
      <IconButton
        icon="close"
        iconColor={colors.onHeroVariant}
        accessibilityLabel={t('common.actions.close')}
        style={styles.closeButton}
        onPress={onDismiss}
      />
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    banner: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.hero },
    touchable: { flex: 1 },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingStart: SCREEN_PADDING,
      paddingVertical: 12,
    },
    texts: { flex: 1, alignItems: 'flex-start' },
    caption: { color: colors.heroAccent },
    fixture: { maxWidth: '100%', color: colors.onHero },
    closeButton: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, margin: 4 },
  })
