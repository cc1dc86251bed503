import { Children, useEffect, useRef, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
  interpolate,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated'

import { useServices } from '../../../src/components/ServicesContext'
import { COLORS, DIAL_SIZE } from './theme'
import { useIsScreenRound } from './useIsScreenRound'

const SCROLL_DP_PER_DETENT = 26
/** Detents closer together than this continue from the last target, which may not be reached yet. */
const CROWN_SCROLL_SETTLE_MS = 300
const DIAL_CENTER = DIAL_SIZE / 2

/** Narrows a row as it nears the bottom or the top, where a round screen would cut off its ends. */
function CurvedRow({ scrollY, children }) {
  const centerY = useSharedValue(DIAL_CENTER)
  const curveStyle = useAnimatedStyle(() => {
    const distance = Math.abs(centerY.get() - scrollY.get() - DIAL_CENTER)
    return {
      opacity: interpolate(distance, [56, DIAL_CENTER], [1, 0.5], 'clamp'),
      transform: [{ scale: interpolate(distance, [30, 62, DIAL_CENTER], [1, 0.84, 0.6], 'clamp') }],
    }
  })
  return (
    <Animated.View
      style={curveStyle}
      onLayout={({ nativeEvent: { layout } }) => centerY.set(layout.y + layout.height / 2)}
    >
      {children}
    </Animated.View>
  )
}

function PositionIndicator({ scrollY, maxScrollY }) {
  const isRound = useIsScreenRound()
  const positionStyle = useAnimatedStyle(() => {
    const position = interpolate(scrollY.get(), [0, maxScrollY], [-1, 1], 'clamp')
    return {
      transform: [isRound ? { rotate: `${position * 16}deg` } : { translateY: position * 60 }],
    }
  })
  return (
    <Animated.View style={[styles.indicator, positionStyle]}>
      <View style={styles.thumb} />
    </Animated.View>
  )
}

function useCrownScroll(scrollViewRef, scrollY, maxScrollY) {
  const { crown } = useServices()
  useEffect(() => {
    let targetY = null
    let timeoutId
    const unsubscribe = crown.onRotate((detentCount) => {
      // As everywhere on Wear OS, a clockwise (upward) turn moves towards the end of the list.
      const requestedY = (targetY ?? scrollY.get()) + detentCount * SCROLL_DP_PER_DETENT
      targetY = Math.min(Math.max(requestedY, 0), maxScrollY)
      scrollViewRef.current.scrollTo({ y: targetY, animated: false })
      clearTimeout(timeoutId)
      timeoutId = setTimeout(() => (targetY = null), CROWN_SCROLL_SETTLE_MS)
    })
    return () => {
      unsubscribe()
      clearTimeout(timeoutId)
    }
  }, [crown, scrollViewRef, scrollY, maxScrollY])
}

/**
 * A screen that scrolls by touch and by the crown. Each child is one row. Rows follow the curve of
 * a round screen unless `isFlat`, which suits grids and paragraphs.
 */
export function ScrollList({ header, isFlat = false, testID, children }) {
  const isRound = useIsScreenRound()
  const scrollViewRef = useRef(null)
  const scrollY = useSharedValue(0)
  const [maxScrollY, setMaxScrollY] = useState(0)
  const trackScroll = useAnimatedScrollHandler((event) => scrollY.set(event.contentOffset.y))
  useCrownScroll(scrollViewRef, scrollY, maxScrollY)

  const renderCurvedRow = (row) => row && <CurvedRow scrollY={scrollY}>{row}</CurvedRow>

  return (
    <View testID={testID} style={styles.screen}>
      <Animated.ScrollView
        ref={scrollViewRef}
        testID="watch-scroll-view"
        contentContainerStyle={[styles.content, isRound && styles.roundContent]}
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={trackScroll}
        onContentSizeChange={(_width, height) => setMaxScrollY(Math.max(height - DIAL_SIZE, 0))}
      >
        {header}
        {isRound && !isFlat ? Children.map(children, renderCurvedRow) : children}
      </Animated.ScrollView>
      {maxScrollY > 0 && <PositionIndicator scrollY={scrollY} maxScrollY={maxScrollY} />}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { gap: 4, paddingBottom: 12 },
  roundContent: { paddingBottom: 52 },
  indicator: { ...StyleSheet.absoluteFill, justifyContent: 'center', pointerEvents: 'none' },
  thumb: {
    width: 3,
    height: 16,
    borderRadius: 2,
    backgroundColor: COLORS.secondaryText,
    // The indicator stays at the crown's side in a right-to-left layout.
    position: 'absolute',
    alignSelf: 'center',
    transform: [{ translateX: DIAL_CENTER - 3.5 }],
  },
})
