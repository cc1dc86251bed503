import { useNavigation } from '@react-navigation/native'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import { Button, getTeamName, Section } from '../../components'
import { useI18n } from '../../i18n'
import { formatClock, formatEventMinute, getPeriodKey, SECONDS_PER_MINUTE } from '../../match'
import { useThemedStyles } from '../../theme'

function formatPeriodDuration({ durationSec, addedAnnouncedSec }, t) {
  const duration = formatClock(durationSec)
  const addedMin = Math.ceil(addedAnnouncedSec / SECONDS_PER_MINUTE)
  return addedMin > 0 ? t('matchDetail.facts.withAddedTime', { duration, addedMin }) : duration
}

/** Returns [label, value] pairs, without those that the match has no value for. */
function getFacts(match, { t, format }) {
  const { presetSnapshot: preset, tossWinner, abandonment } = match
  return [
    [t('matchDetail.facts.date'), format.date(match.startedAt)],
    [t('matchDetail.facts.kickoff'), format.date(match.startedAt, 'time')],
    [t('matchDetail.facts.venue'), match.venue],
    [t('matchDetail.facts.tossWinner'), tossWinner && getTeamName(preset, tossWinner, t)],
    ...match.periods.map((period) => [
      t(`common.periods.${getPeriodKey(period.index, preset)}`),
      formatPeriodDuration(period, t),
    ]),
    [t('matchDetail.header.abandoned'), abandonment && formatEventMinute(abandonment, preset)],
  ].filter(([, value]) => value)
}

function Paragraph({ label, text }) {
  const styles = useThemedStyles(createStyles)
  if (!text) return null
  return (
    <View style={styles.paragraph}>
      <Text variant="bodyMedium" style={styles.label}>
        {label}
      </Text>
      <Text selectable variant="bodyLarge">
        {text}
      </Text>
    </View>
  )
}

/** The date, venue, period lengths and notes of a match. */
export function MatchFacts({ match }) {
  const { t, format } = useI18n()
  const navigation = useNavigation()
  const styles = useThemedStyles(createStyles)
  return (
    <Section title={t('matchDetail.facts.title')} isPadded>
      {getFacts(match, { t, format }).map(([label, value]) => (
        <View key={label} accessible style={styles.fact}>
          <Text variant="bodyMedium" style={styles.label}>
            {label}
          </Text>
          <Text variant="titleSmall" style={styles.value}>
            {value}
          </Text>
        </View>
      ))}
      <Paragraph label={t('matchForm.reason')} text={match.abandonment?.reason} />
      <Paragraph label={t('matchForm.notes')} text={match.notes} />
      <Button
        mode="tonal"
        icon="pencil-outline"
        label={t('matchDetail.facts.edit')}
        onPress={() => navigation.navigate('MatchForm', { matchId: match.id })}
        testID="edit-match"
      />
    </Section>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    fact: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      columnGap: 16,
    },
    label: { color: colors.onSurfaceVariant },
    value: { flexShrink: 1 },
    paragraph: {
      gap: 2,
      paddingTop: 12,
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.outlineVariant,
    },
  })
