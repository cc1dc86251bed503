import Slider from '@react-native-community/slider'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { IconButton, useTheme } from 'react-native-paper'
import Svg, { Circle } from 'react-native-svg'

import { useLayoutSize } from '../../components'
import { useI18n } from '../../i18n'
import { MIN_TOUCH_SIZE } from '../../theme'

const SEEK_STEP_MS = 50
const MARK_RADIUS = 5
const MARKS_HEIGHT = 14
/** The slider's track is inset by about half of its thumb. */
const TRACK_INSET = 14
// Playback runs from left to right in every language.
const LEFT_TO_RIGHT = { direction: 'ltr' }

const GoalMarks = memo(function GoalMarks({ timeline: { scenes, durationMs, script }, width }) {
  const { colors } = useTheme()
  return (
    <Svg width={width} height={MARKS_HEIGHT} aria-hidden>
      {scenes
        .filter(({ kind }) => kind === 'goal')
        .map(({ goal, outcomeMs }) => (
          <Circle
            key={outcomeMs}
            cx={TRACK_INSET + ((width - 2 * TRACK_INSET) * outcomeMs) / durationMs}
            cy={MARKS_HEIGHT / 2}
            r={MARK_RADIUS}
            fill={script.preset[`${goal.scoringSide}Colors`][0]}
            stroke={colors.onHero}
            strokeWidth={1.5}
            testID="goal-mark"
          />
        ))}
    </Svg>
  )
})

function getPlayButton({ isPlaying, hasEnded }, t) {
  if (hasEnded) return { icon: 'replay', accessibilityLabel: t('replay.playAgain') }
  if (isPlaying) return { icon: 'pause', accessibilityLabel: t('replay.pause') }
  return { icon: 'play', accessibilityLabel: t('replay.play') }
}

export function PlaybackControls({ timeline, playback }) {
  const { t } = useI18n()
  const { colors } = useTheme()
  const [{ width }, onLayout] = useLayoutSize()
  return (
    <View style={[styles.row, LEFT_TO_RIGHT]}>
      <IconButton
        {...getPlayButton(playback, t)}
        size={32}
        iconColor={colors.hero}
        containerColor={colors.heroAccent}
        style={styles.button}
        testID="toggle-playback"
        onPress={playback.togglePlayback}
      />
      <View style={styles.scrubber} onLayout={onLayout}>
        {width > 0 && (
          <>
            <View style={styles.marks}>
              <GoalMarks timeline={timeline} width={width} />
            </View>
            <Slider
              accessibilityLabel={t('replay.position')}
              maximumValue={timeline.durationMs}
              step={SEEK_STEP_MS}
              value={playback.timeMs}
              tapToSeek
              minimumTrackTintColor={colors.heroAccent}
              maximumTrackTintColor={colors.kitOutline}
              thumbTintColor={colors.heroAccent}
              style={styles.slider}
              testID="replay-scrubber"
              onSlidingStart={() => playback.setIsScrubbing(true)}
              onValueChange={playback.seekToTime}
              onSlidingComplete={() => playback.setIsScrubbing(false)}
            />
          </>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  button: { width: 56, height: 56, borderRadius: 28, margin: 0 },
  scrubber: { flex: 1 },
  marks: { position: 'absolute', top: -2 },
  slider: { height: MIN_TOUCH_SIZE },
})
