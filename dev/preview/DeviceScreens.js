import { useEffect, useLayoutEffect, useRef } from 'react'
import { Platform, StyleSheet, Text, View } from 'react-native'

import PhoneApp from '../../App'
import WatchApp from '../../watch/App'
import { applyLayoutDirection } from './browser'

const WHEEL_PIXELS_PER_DETENT = 40

export function PhoneScreen({ services, style }) {
  const isRightToLeft = services?.layoutDirection.isRightToLeft() ?? false

  useLayoutEffect(() => {
    if (Platform.OS === 'web') applyLayoutDirection(isRightToLeft)
  }, [isRightToLeft])

  return (
    <View testID="phone-device" dir={isRightToLeft ? 'rtl' : 'ltr'} style={[styles.screen, style]}>
      {services ? <PhoneApp services={services} /> : <Text style={styles.loading}>Loading…</Text>}
    </View>
  )
}

export function WatchScreen({ services, size, isRound }) {
  const screenRef = useRef(null)

  useEffect(() => {
    if (Platform.OS !== 'web' || !services) return undefined
    const element = screenRef.current
    function rotateCrown(event) {
      event.preventDefault()
      services.crown.rotate(event.deltaY / WHEEL_PIXELS_PER_DETENT)
    }
    element.addEventListener('wheel', rotateCrown, { passive: false })
    return () => element.removeEventListener('wheel', rotateCrown)
  }, [services])

  const borderRadius = isRound ? size / 2 : 12
  return (
    <View style={[styles.watchCase, { borderRadius: borderRadius + 12 }]}>
      <View
        ref={screenRef}
        testID="watch-device"
        style={[styles.screen, { width: size, height: size, borderRadius }]}
      >
        {services && <WatchApp services={services} />}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { overflow: 'hidden', backgroundColor: '#000000' },
  loading: { margin: 'auto', color: '#FFFFFF' },
  watchCase: { alignSelf: 'center', padding: 12, backgroundColor: '#2A2E2C' },
})
