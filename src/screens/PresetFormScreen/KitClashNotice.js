import { useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

import { BottomBar, InlineNotice } from '../../components'
import { useI18n } from '../../i18n'
import { hasKitClash } from './kits'

/** `isPinned` shows it in a bottom bar, where it is in view and moves no control. */
export function KitClashNotice({ isPinned }) {
  const { t } = useI18n()
  const [homeColors, awayColors] = useWatch({ name: ['homeColors', 'awayColors'] })
  if (!hasKitClash(homeColors, awayColors)) return null
  const notice = <InlineNotice tone="warning" message={t('presets.kit.clash')} />
  if (!isPinned) return notice
  return (
    <BottomBar>
      <View style={styles.fullWidth}>{notice}</View>
    </BottomBar>
  )
}

const styles = StyleSheet.create({ fullWidth: { width: '100%' } })
