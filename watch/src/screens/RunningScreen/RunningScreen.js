import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { useBackGuard } from '../../components'
import { selectIsTouchLocked } from '../../redux'
import { ControlsButton, PauseControl } from './ClockControls'
import { ClockFace, PeriodRing } from './ClockFace'
import { ClockNotice } from './ClockNotice'
import { CrownOverlay } from './CrownOverlay'
import { LiveReadingsProvider } from './LiveReadings'
import { TeamPanes } from './TeamPanes'
import { TouchLock } from './TouchLock'

export function RunningScreen({ crownOverlay }) {
  const isTouchLocked = useSelector(selectIsTouchLocked)
  useBackGuard()

  return (
    <View testID="watch-running-screen" style={styles.screen}>
      <LiveReadingsProvider>
        <PeriodRing />
        <PauseControl isLocked={isTouchLocked}>
          <ClockFace />
        </PauseControl>
        <TeamPanes isLocked={isTouchLocked} />
        {isTouchLocked ? <TouchLock /> : <ControlsButton />}
        <ClockNotice />
      </LiveReadingsProvider>
      {crownOverlay && <CrownOverlay overlay={crownOverlay} />}
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
})
