import { StyleSheet, View } from 'react-native'
import { Switch } from 'react-native-paper'

import { ListRow } from './ListRow'

/** The whole row is the control, so that its target is large and it has one accessible name. */
export function SwitchRow({ value, onChange, ...rowProps }) {
  return (
    <ListRow role="switch" aria-checked={value} onPress={() => onChange(!value)} {...rowProps}>
      <View aria-hidden style={styles.indicator}>
        <Switch value={value} />
      </View>
    </ListRow>
  )
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } })
