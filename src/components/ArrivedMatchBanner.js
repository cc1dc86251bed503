import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { Icon, IconButton, Text, TouchableRipple, useTheme } from 'react-native-paper'
import { useDispatch, useSelector } from 'react-redux'

import { useI18n } from '../i18n'
import {
  dismissArrivedMatch,
  selectArrivedMatchId,
  selectIsSubscribed,
  selectLatestMatchId,
  selectMatchSummaryById,
} from '../redux'
import { MIN_TOUCH_SIZE, SCREEN_PADDING, useThemedStyles } from '../theme'
import { getFixtureName } from './matchText'
import { useAnnouncement } from './useAnnouncement'

// The banner does not scroll, so larger text must leave room for the screen.
const MAX_FONT_SCALE = 1.5

function selectUnlockedArrivedSummary(state) {
  const id = selectArrivedMatchId(state)
  const isUnlocked = selectIsSubscribed(state) || id === selectLatestMatchId(state)
  return id !== null && isUnlocked ? selectMatchSummaryById(state, id) : undefined
}

function Banner({ summary, onOpen, onDismiss }) {
  const { t } = useI18n()
  const { colors } = useTheme()
  const styles = useThemedStyles(createStyles)
  const fixture = getFixtureName(summary, t)
  useAnnouncement(`${t('matches.arrived.title')}: ${fixture}`)

  return (
    <View style={styles.banner}>
      <TouchableRipple
        role="button"
        aria-label={t('matches.arrived.open', { fixture })}
        style={styles.touchable}
        onPress={onOpen}
        testID="arrived-match"
      >
        <View style={styles.row}>
          <Icon source="watch-import" size={28} color={colors.heroAccent} />
          <View style={styles.texts}>
            <Text
              variant="labelMedium"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.caption}
            >
              {t('matches.arrived.title')}
            </Text>
            <Text
              variant="titleMedium"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              numberOfLines={1}
              style={styles.fixture}
            >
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

/** Offers the match that has just come from the watch, until it is opened or dismissed. */
export function ArrivedMatchBanner() {
  const dispatch = useDispatch()
  const navigation = useNavigation()
  const summary = useSelector(selectUnlockedArrivedSummary)
  if (!summary) return null
  return (
    <Banner
      key={summary.id}
      summary={summary}
      onOpen={() => navigation.navigate('MatchDetail', { matchId: summary.id })}
      onDismiss={() => dispatch(dismissArrivedMatch())}
    />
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
