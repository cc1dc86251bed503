import { useMemo, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useSelector } from 'react-redux'

import {
  BottomBar,
  Button,
  InlineNotice,
  LoadingState,
  ScrollContent,
  Section,
  SwitchRow,
  useLayoutSize,
  useWorkout,
} from '../../components'
import { useI18n } from '../../i18n'
import { selectSettings } from '../../redux'
import { CARD_RADIUS, useThemedStyles } from '../../theme'
import { createHeatmap, fitMatchPitch } from '../../workout/heatmap'
import { getCardContent } from './cardContent'
import { CARD_SIZE } from './cardSize'
import { SocialCard } from './SocialCard'
import { useCardSharing } from './useCardSharing'

const MIN_PREVIEW_HEIGHT = 280

/** Scales the full-size card to the available height, so that its layout is that of the PNG. */
function CardPreview({ children }) {
  const { t } = useI18n()
  const styles = useThemedStyles(createStyles)
  const [{ width, height }, onLayout] = useLayoutSize()
  const scale = Math.min(width / CARD_SIZE.width, height / CARD_SIZE.height)
  const size = { width: CARD_SIZE.width * scale, height: CARD_SIZE.height * scale }
  return (
    <View
      aria-label={t('card.preview')}
      role="group"
      style={styles.previewArea}
      onLayout={onLayout}
      testID="card-preview"
    >
      <View style={[styles.previewFrame, size]}>
        <View style={{ transform: [{ scale }] }}>{children}</View>
      </View>
    </View>
  )
}

export function CardEditor({ match }) {
  const localization = useI18n()
  const { t } = localization
  const styles = useThemedStyles(createStyles)
  const { distanceUnit } = useSelector(selectSettings)
  const { status, workout, retryRead } = useWorkout(match.id)
  const { cardRef, shareCard, isSharing, errorMessage } = useCardSharing(match)
  const [showsScore, setShowsScore] = useState(true)
  const [showsNames, setShowsNames] = useState(false)
  const heatmap = useMemo(
    () => workout && createHeatmap(fitMatchPitch(workout.track, match)),
    [workout, match],
  )
  if (status === 'loading') return <LoadingState />

  const content = getCardContent(match, localization, { showsScore, showsNames, distanceUnit })
  const card = <SocialCard content={content} preset={match.presetSnapshot} heatmap={heatmap} />
  const hasGoals = match.homeScore + match.awayScore > 0

  return (
    <View style={styles.editor}>
      {/* The unscaled copy that is captured. The opaque view after it covers it. */}
      <View aria-hidden style={styles.captureArea}>
        <View ref={cardRef} collapsable={false}>
          {card}
        </View>
      </View>
      <View style={styles.body}>
        <ScrollContent>
          {status === 'error' && (
            <InlineNotice
              tone="warning"
              message={t('card.workoutFailed')}
              action={{ label: t('common.actions.retry'), onPress: retryRead }}
            />
          )}
          <CardPreview>{card}</CardPreview>
          {match.isScoreRecorded && (
            <Section>
              <SwitchRow
                label={t('card.options.score')}
                description={t('card.options.scoreHint')}
                value={showsScore}
                testID="card-score-switch"
                onChange={setShowsScore}
              />
              {hasGoals && (
                <View style={!showsScore && styles.disabled}>
                  <SwitchRow
                    label={t('card.options.names')}
                    description={t('card.options.namesHint')}
                    value={showsScore && showsNames}
                    disabled={!showsScore}
                    testID="card-names-switch"
                    onChange={setShowsNames}
                  />
                </View>
              )}
            </Section>
          )}
          <Text variant="bodySmall" style={styles.privacy}>
            {t('card.privacy')}
          </Text>
        </ScrollContent>
        <BottomBar>
          {errorMessage && (
            <View style={styles.fullWidth}>
              <InlineNotice tone="error" message={errorMessage} />
            </View>
          )}
          <Button
            icon="share-variant-outline"
            label={t('card.share')}
            isLoading={isSharing}
            style={styles.fullWidth}
            testID="share-card"
            onPress={shareCard}
          />
        </BottomBar>
      </View>
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    editor: { flex: 1, overflow: 'hidden' },
    captureArea: { position: 'absolute', ...CARD_SIZE, pointerEvents: 'none' },
    body: { flex: 1, backgroundColor: colors.background },
    previewArea: {
      flexGrow: 1,
      minHeight: MIN_PREVIEW_HEIGHT,
      alignItems: 'center',
      justifyContent: 'center',
    },
    previewFrame: {
      position: 'absolute',
      alignItems: 'center',
      justifyContent: 'center',
      overflow: 'hidden',
      borderRadius: CARD_RADIUS,
    },
    disabled: { opacity: 0.4 },
    privacy: { textAlign: 'center', color: colors.onSurfaceVariant },
    fullWidth: { width: '100%' },
  })
