import { useState } from 'react'
import { PixelRatio, ScrollView, StyleSheet, View } from 'react-native'
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler'
import { Text } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDispatch } from 'react-redux'

import {
  BottomBar,
  Button,
  useAnnouncement,
  useLayoutSize,
  WatchIllustration,
} from '../../components'
import { useI18n } from '../../i18n'
import { updateSettings } from '../../redux'
import { useThemedStyles } from '../../theme'
import { PresetsIllustration, PrivacyIllustration, ReportIllustration } from './illustrations'

const ILLUSTRATION_HEIGHT_FRACTION = 0.36
const SLIDES = [
  { key: 'watch', Illustration: WatchIllustration },
  { key: 'presets', Illustration: PresetsIllustration },
  { key: 'report', Illustration: ReportIllustration },
  { key: 'privacy', Illustration: PrivacyIllustration },
]
const LAST_INDEX = SLIDES.length - 1

function createFling(direction, onFling) {
  return Gesture.Fling().direction(direction).runOnJS(true).onStart(onFling)
}

export function OnboardingScreen() {
  const { t, isRightToLeft } = useI18n()
  const styles = useThemedStyles(createStyles)
  const insets = useSafeAreaInsets()
  const [{ height }, onLayout] = useLayoutSize()
  const dispatch = useDispatch()
  const [slideIndex, setSlideIndex] = useState(0)
  const { key, Illustration } = SLIDES[slideIndex]
  const title = t(`onboarding.slides.${key}.title`)
  useAnnouncement(title)
  // Large text needs the illustration's space.
  const illustrationSize =
    (height * ILLUSTRATION_HEIGHT_FRACTION) / Math.max(1, PixelRatio.getFontScale())

  const showNextSlide = () => setSlideIndex(Math.min(slideIndex + 1, LAST_INDEX))
  const showPreviousSlide = () => setSlideIndex(Math.max(slideIndex - 1, 0))
  const completeOnboarding = () => dispatch(updateSettings({ isOnboardingComplete: true }))
  const swipeGesture = Gesture.Race(
    createFling(Directions.LEFT, isRightToLeft ? showPreviousSlide : showNextSlide),
    createFling(Directions.RIGHT, isRightToLeft ? showNextSlide : showPreviousSlide),
  )

  return (
    <View onLayout={onLayout} style={[styles.screen, { paddingTop: insets.top }]}>
      <ScrollView key={key} contentContainerStyle={styles.slide}>
        <GestureDetector gesture={swipeGesture} touchAction="pan-y">
          <View collapsable={false} style={styles.slide}>
            <View style={styles.hero}>
              <Illustration size={illustrationSize} />
            </View>
            <View style={styles.texts}>
              <View
                accessible
                role="img"
                aria-label={t('onboarding.progress', {
                  step: slideIndex + 1,
                  total: SLIDES.length,
                })}
                style={styles.dots}
              >
                {SLIDES.map((slide) => (
                  <View
                    key={slide.key}
                    style={[styles.dot, slide.key === key && styles.currentDot]}
                  />
                ))}
              </View>
              <Text role="heading" variant="displaySmall" maxFontSizeMultiplier={1.5}>
                {title}
              </Text>
              <Text variant="bodyLarge" style={styles.message}>
                {t(`onboarding.slides.${key}.message`)}
              </Text>
            </View>
          </View>
        </GestureDetector>
      </ScrollView>
      <BottomBar>
        {slideIndex < LAST_INDEX ? (
          <>
            <Button mode="text" label={t('onboarding.skip')} onPress={completeOnboarding} />
            <Button
              label={t('onboarding.next')}
              style={styles.mainButton}
              onPress={showNextSlide}
            />
          </>
        ) : (
          <Button
            label={t('onboarding.start')}
            style={styles.mainButton}
            onPress={completeOnboarding}
          />
        )}
      </BottomBar>
    </View>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.hero },
    slide: { flexGrow: 1 },
    hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 20 },
    texts: {
      gap: 10,
      minHeight: 264,
      padding: 24,
      borderTopStartRadius: 28,
      borderTopEndRadius: 28,
      backgroundColor: colors.surface,
    },
    dots: { flexDirection: 'row', gap: 6, marginBottom: 4 },
    dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colors.outline },
    currentDot: { width: 24, backgroundColor: colors.primary },
    message: { color: colors.onSurfaceVariant },
    mainButton: { flexGrow: 1 },
  })
