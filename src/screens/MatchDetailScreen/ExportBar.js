import { useNavigation } from '@react-navigation/native'
import { useState } from 'react'
import { StyleSheet } from 'react-native'
import { IconButton, useTheme } from 'react-native-paper'

import { BottomBar, Button } from '../../components'
import { useI18n } from '../../i18n'
import { MIN_TOUCH_SIZE } from '../../theme'

// From the widest to the narrowest. The report button always has its label.
const LAYOUTS = [
  { showsIcon: true, showsLabel: true },
  { showsIcon: false, showsLabel: true },
  { showsIcon: false, showsLabel: false },
]

function SecondaryButton({ icon, label, showsIcon, showsLabel, ...buttonProps }) {
  const { colors } = useTheme()
  if (showsLabel) {
    return (
      <Button
        mode="tonal"
        icon={showsIcon && icon}
        label={label}
        style={styles.button}
        {...buttonProps}
      />
    )
  }
  return (
    <IconButton
      icon={icon}
      iconColor={colors.onPrimaryContainer}
      containerColor={colors.primaryContainer}
      accessibilityLabel={label}
      style={styles.iconButton}
      {...buttonProps}
    />
  )
}

/** Takes the first of LAYOUTS that fits one row, whatever the language and the font scale. */
export function ExportBar({ matchId }) {
  const { t } = useI18n()
  const navigation = useNavigation()
  const [layoutIndex, setLayoutIndex] = useState(0)
  const layout = LAYOUTS[layoutIndex]

  function detectWrap({ nativeEvent }) {
    const isInSecondRow = nativeEvent.layout.y >= MIN_TOUCH_SIZE
    if (isInSecondRow && layout.showsLabel) setLayoutIndex(layoutIndex + 1)
  }

  return (
    <BottomBar>
      <Button
        icon={layout.showsIcon && 'file-document-outline'}
        label={t('matchDetail.exports.report')}
        style={layout.showsLabel ? styles.primaryButton : styles.fillingButton}
        onPress={() => navigation.navigate('Report', { matchId })}
        testID="open-report"
      />
      <SecondaryButton
        {...layout}
        icon="image-outline"
        label={t('matchDetail.exports.card')}
        onPress={() => navigation.navigate('Card', { matchId })}
        testID="open-card"
      />
      <SecondaryButton
        // A remount reports the layout again, also when the button has not moved.
        key={layoutIndex}
        {...layout}
        icon="play"
        label={t('matchDetail.exports.replay')}
        onLayout={detectWrap}
        onPress={() => navigation.navigate('Replay', { matchId })}
        testID="open-replay"
      />
    </BottomBar>
  )
}

const styles = StyleSheet.create({
  primaryButton: { flexGrow: 4, flexShrink: 1 },
  fillingButton: { flex: 1 },
  button: { flexGrow: 1, flexShrink: 1 },
  iconButton: {
    alignSelf: 'center',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    margin: 0,
    borderRadius: MIN_TOUCH_SIZE / 2,
  },
})
