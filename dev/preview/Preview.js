import { useState, useSyncExternalStore } from 'react'
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'

import { ControlPanel } from './ControlPanel'
import { PhoneScreen, WatchScreen } from './DeviceScreens'
import { PanelChoice } from './PanelControls'
import { SharedFilePanel } from './SharedFilePanel'
import { TimePanel } from './TimePanel'
import { WatchPanel } from './WatchPanel'

const SIDE_BY_SIDE_MIN_WIDTH = 800
const PAGE_OPTIONS = [
  ['phone', 'Phone'],
  ['watch', 'Watch'],
  ['controls', 'Controls'],
]

function WatchColumn({ controller, state }) {
  return (
    <>
      <WatchScreen
        services={state.watchServices}
        size={state.watchSize}
        isRound={state.isWatchRound}
      />
      <TimePanel controller={controller} />
      <WatchPanel watch={state.environment.watch} />
    </>
  )
}

function SideBySideLayout({ controller, state }) {
  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.columns}>
      <View style={styles.phoneCase}>
        <PhoneScreen services={state.phoneServices} style={state.phoneSize} />
      </View>
      <View style={styles.watchColumn}>
        <WatchColumn controller={controller} state={state} />
      </View>
      <View style={styles.controlColumn}>
        <SharedFilePanel controller={controller} />
        <ControlPanel controller={controller} />
      </View>
    </ScrollView>
  )
}

/** For a phone's screen. Hidden pages stay mounted, so both apps keep running. */
function PagedLayout({ controller, state }) {
  const [page, setPage] = useState('phone')
  const getPageStyle = (name) => (name === page ? styles.visible : styles.hidden)
  return (
    <View style={styles.page}>
      <PhoneScreen services={state.phoneServices} style={getPageStyle('phone')} />
      <ScrollView style={getPageStyle('watch')} contentContainerStyle={styles.pageContent}>
        <WatchColumn controller={controller} state={state} />
      </ScrollView>
      <ScrollView style={getPageStyle('controls')} contentContainerStyle={styles.pageContent}>
        <ControlPanel controller={controller} />
      </ScrollView>
      <View style={styles.pageBar}>
        <SharedFilePanel controller={controller} />
        <PanelChoice label="Show" options={PAGE_OPTIONS} value={page} onChange={setPage} />
      </View>
    </View>
  )
}

export function Preview({ controller }) {
  const state = useSyncExternalStore(controller.subscribe, controller.getState)
  const { width } = useWindowDimensions()
  if (!state.environment) return null
  const Layout = width >= SIDE_BY_SIDE_MIN_WIDTH ? SideBySideLayout : PagedLayout
  return <Layout controller={controller} state={state} />
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: '#DDE3DD' },
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: 28,
    padding: 20,
  },
  phoneCase: {
    paddingHorizontal: 10,
    paddingVertical: 22,
    borderRadius: 32,
    backgroundColor: '#2A2E2C',
  },
  watchColumn: { width: 320, gap: 12 },
  controlColumn: { width: 420, gap: 12 },
  visible: { flex: 1 },
  hidden: { display: 'none' },
  pageContent: { gap: 12, padding: 16, paddingTop: 64 },
  pageBar: { gap: 12, padding: 12, paddingBottom: 36 },
})
