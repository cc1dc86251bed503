import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'

import { BottomBar, Button, useIsNarrow } from '../../components'
import { useI18n } from '../../i18n'

// Below this width, at the default font scale, the three buttons fit one row only without icons.
const MIN_WIDTH_WITH_ICONS = 375

export function ExportBar({ matchId }) {
  const { t } = useI18n()
  const navigation = useNavigation()
  const [isNarrow, onLayout] = useIsNarrow(MIN_WIDTH_WITH_ICONS)
  const showsIcons = !isNarrow
  return (
    <View onLayout={onLayout}>
      <BottomBar>
        <Button
          icon={showsIcons && 'file-document-outline'}
          label={t('matchDetail.exports.report')}
          style={styles.primaryButton}
          onPress={() => navigation.navigate('Report', { matchId })}
          testID="open-report"
        />
        <Button
          mode="tonal"
          icon={showsIcons && 'image-outline'}
          label={t('matchDetail.exports.card')}
          style={styles.button}
          onPress={() => navigation.navigate('Card', { matchId })}
          testID="open-card"
        />
        <Button
          mode="tonal"
          icon={showsIcons && 'play'}
          label={t('matchDetail.exports.replay')}
          style={styles.button}
          onPress={() => navigation.navigate('Replay', { matchId })}
          testID="open-replay"
        />
      </BottomBar>
    </View>
  )
}

const styles = StyleSheet.create({
  primaryButton: { flexGrow: 4, flexShrink: 1 },
  button: { flexGrow: 1, flexShrink: 1 },
})
