import { StyleSheet, View } from 'react-native'
import { Icon, Text, TouchableRipple, useTheme } from 'react-native-paper'

import { getTeamName, Kit } from '../../../components'
import { useI18n } from '../../../i18n'
import { SIDES } from '../../../match'
import { SCREEN_PADDING } from '../../../theme'

function describeKicks(kicks, teamName, t) {
  const results = kicks.map(({ scored }) =>
    scored ? t('matchForm.shootout.scored') : t('matchForm.shootout.missed'),
  )
  return `${teamName}: ${results.join(', ')}`
}

/** Each team's kicks as a line of scored and missed marks. */
export function ShootoutRow({ match, onPress }) {
  const { t } = useI18n()
  const { colors } = useTheme()
  const preset = match.presetSnapshot
  const teams = SIDES.map((side) => ({
    side,
    name: getTeamName(preset, side, t),
    kicks: match.kicks.filter((kick) => kick.side === side),
  }))
  return (
    <TouchableRipple
      role="button"
      aria-label={teams.map(({ name, kicks }) => describeKicks(kicks, name, t)).join('. ')}
      onPress={onPress}
      testID="shootout-kicks"
    >
      <View style={styles.teams}>
        {teams.map(({ side, name, kicks }) => (
          <View key={side} style={styles.team}>
            <View style={styles.teamName}>
              <Kit colors={preset[`${side}Colors`]} size={24} />
              <Text variant="titleSmall" numberOfLines={2} style={styles.label}>
                {name}
              </Text>
            </View>
            <View style={styles.kicks}>
              {kicks.map(({ order, scored }) => (
                <Icon
                  key={order}
                  source={scored ? 'check-circle' : 'close-circle-outline'}
                  size={24}
                  color={scored ? colors.primary : colors.error}
                />
              ))}
            </View>
          </View>
        ))}
      </View>
    </TouchableRipple>
  )
}

const styles = StyleSheet.create({
  teams: { gap: 10, paddingHorizontal: SCREEN_PADDING, paddingVertical: 8 },
  team: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  teamName: { flex: 2, flexDirection: 'row', alignItems: 'center', gap: 8 },
  label: { flex: 1 },
  kicks: { flex: 3, flexDirection: 'row', flexWrap: 'wrap', gap: 2 },
})
