import { useMemo } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useAnnouncement, useLayoutSize } from '../../components'
import { useI18n } from '../../i18n'
import { createTimeline, getReplayFrame } from '../../replay'
import { SCREEN_PADDING, useThemedStyles } from '../../theme'
import { Caption } from './Caption'
import { getCaption } from './captions'
import { PlaybackControls } from './PlaybackControls'
import { ReplayPitch } from './ReplayPitch'
import { Scoreboard } from './Scoreboard'
import { GoalList, ShootoutTally } from './TeamTallies'
import { usePlayback } from './usePlayback'

export function ReplayPlayer({ script, expiresAt }) {
  const { t, format } = useI18n()
  const styles = useThemedStyles(createStyles)
  const insets = useSafeAreaInsets()
  const isMotionReduced = useReducedMotion()
  const [{ width }, onLayout] = useLayoutSize()
  const timeline = useMemo(() => createTimeline(script), [script])
  const playback = usePlayback(timeline.durationMs, { startsPlaying: !isMotionReduced })
  // Memoized, because formatting dates on every animation frame is slow.
  const expiryText = useMemo(() => {
    const day = format.date(expiresAt, 'weekdayAndDay')
    return t('replay.availableUntil', { day, time: format.date(expiresAt, 'time') })
  }, [expiresAt, format, t])

  const { preset, isScoreRecorded } = script
  const frame = getReplayFrame(timeline, playback.timeMs, { isMotionReduced })
  const caption = getCaption(frame, script, t)
  const score = isScoreRecorded ? format.score(frame.score.home, frame.score.away) : null
  const isAnnounced = !caption.isClock && !playback.isScrubbing
  useAnnouncement(
    isAnnounced && [caption.headline, caption.detail, score].filter(Boolean).join(', '),
  )

  return (
    <View style={styles.player}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.stage}>
          <Scoreboard script={script} scoreText={score ?? t('matchDetail.header.versus')} />
          <View onLayout={onLayout}>
            {width > 0 && <ReplayPitch frame={frame} preset={preset} width={width} />}
          </View>
          <Caption caption={caption} preset={preset} outcomeFraction={frame.outcomeFraction} />
          {script.kicks.length > 0 && <ShootoutTally kicks={frame.kicks} preset={preset} />}
          <GoalList script={script} visibleCount={frame.goalScenes.length} />
        </View>
        <Text variant="bodySmall" style={styles.expiry}>
          {expiryText}
        </Text>
      </ScrollView>
      <View style={[styles.footer, { paddingBottom: insets.bottom + 12 }]}>
        <PlaybackControls timeline={timeline} playback={playback} />
      </View>
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    player: { flex: 1, backgroundColor: colors.hero },
    content: { flexGrow: 1, gap: 12, padding: SCREEN_PADDING },
    stage: { flexGrow: 1, justifyContent: 'center', gap: 12 },
    footer: {
      paddingTop: 12,
      paddingHorizontal: SCREEN_PADDING,
      borderTopWidth: 1,
      borderTopColor: colors.turf,
    },
    expiry: { color: colors.onHeroVariant, textAlign: 'center' },
  })
