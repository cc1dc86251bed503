import { StyleSheet, View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'

import { EventIcon, getTeamName, joinDetails } from '../../../components'
import { useI18n } from '../../../i18n'
import { getScoringSide } from '../../../match'
import { useThemedStyles } from '../../../theme'
import { describeEvent } from './eventText'

/**
 * An event beside its minute, on its team's half of the timeline; an own goal is on the half of
 * the team that it counts for. `isSingleColumn` gives the text the full width and names the team.
 */
export function EventRow({ row, preset, isSingleColumn, onPress, onLongPress }) {
  const { t, format, isRightToLeft } = useI18n()
  const styles = useThemedStyles(createStyles)
  const { event } = row
  const { time, title, detail } = describeEvent(row, preset, { t, format })
  const side = event.type === 'goal' ? getScoringSide(event) : event.side
  const teamName = getTeamName(preset, event.side, t)
  const caption = joinDetails([detail, isSingleColumn && teamName], isRightToLeft)
  const isAtStart = side === 'home' && !isSingleColumn
  const spokenParts = new Set([time, teamName, t(`common.eventTypes.${event.type}`), title, detail])
  const textStyle = [styles.text, isAtStart && styles.textBeforeMinute]

  return (
    <TouchableRipple
      role="button"
      aria-label={[...spokenParts].filter(Boolean).join(', ')}
      accessibilityActions={[{ name: 'longpress', label: t('common.actions.more') }]}
      onPress={onPress}
      onLongPress={onLongPress}
      onAccessibilityAction={onLongPress}
      testID={`event-${event.id}`}
    >
      <View style={[styles.row, isAtStart && styles.reversed]}>
        {!isSingleColumn && <View style={styles.half} />}
        <View style={styles.minute}>
          <Text variant="headlineMedium" maxFontSizeMultiplier={1.4} style={styles.minuteText}>
            {time}
          </Text>
        </View>
        <View style={[styles.half, isAtStart && styles.reversed]}>
          <EventIcon type={event.type} isOwnGoal={event.isOwnGoal} />
          <View style={[styles.texts, isAtStart && styles.textsBeforeMinute]}>
            <Text variant="titleSmall" style={textStyle}>
              {title}
            </Text>
            {caption !== '' && (
              <Text variant="bodySmall" style={[styles.detail, textStyle]}>
                {caption}
              </Text>
            )}
          </View>
        </View>
      </View>
    </TouchableRipple>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      minHeight: 52,
      paddingHorizontal: 10,
      paddingVertical: 6,
    },
    reversed: { flexDirection: 'row-reverse' },
    half: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
    minute: {
      alignItems: 'center',
      minWidth: 52,
      maxWidth: '30%',
      paddingHorizontal: 4,
      borderRadius: 20,
      backgroundColor: colors.surfaceVariant,
    },
    minuteText: { fontSize: 17, textAlign: 'center' },
    texts: { flex: 1, alignItems: 'flex-start' },
    text: { maxWidth: '100%' },
    textsBeforeMinute: { alignItems: 'flex-end' },
    // React Native mirrors textAlign in a right-to-left layout and has no 'end' value.
    textBeforeMinute: { textAlign: 'right' },
    detail: { color: colors.onSurfaceVariant },
  })
