import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'

import { FormScreen, FormTextInput, Kit, MatchLoader, Section } from '../../components'
import { useI18n } from '../../i18n'
import { SIDES } from '../../match'
import { editMatch, selectIsSubscribed } from '../../redux'
import { createMatchFormSchema, getMatchChanges, getMatchValues } from './matchValues'
import { ShootoutSection } from './ShootoutSection'

function canHaveShootout({ kicks, homeScore, awayScore, abandonment }) {
  return kicks.length > 0 || (homeScore === awayScore && abandonment === null)
}

/** `isShootoutFirst` puts the kicks at the top, for a user who came to correct one. */
function MatchForm({ match, isShootoutFirst }) {
  const { t } = useI18n()
  const dispatch = useDispatch()
  const isSubscribed = useSelector(selectIsSubscribed)
  const form = useForm({
    defaultValues: getMatchValues(match),
    resolver: zodResolver(createMatchFormSchema(t)),
  })
  const { control } = form
  const preset = match.presetSnapshot

  function saveMatch(values) {
    return dispatch(editMatch(match.id, (storedMatch) => getMatchChanges(storedMatch, values)))
  }

  const shootoutSection = isSubscribed && canHaveShootout(match) && (
    <ShootoutSection control={control} preset={preset} />
  )

  return (
    <FormScreen title={t('matches.menu.edit')} form={form} onSave={saveMatch}>
      {isShootoutFirst && shootoutSection}
      <Section title={t('matchForm.teams')} isPadded>
        {SIDES.map((side) => (
          <View key={side} style={styles.team}>
            <View style={styles.kit}>
              <Kit colors={preset[`${side}Colors`]} size={40} />
            </View>
            <FormTextInput
              control={control}
              name={`${side}Name`}
              label={t(`matchForm.teamNames.${side}`)}
              autoCapitalize="words"
              autoCorrect={false}
              style={styles.teamName}
            />
          </View>
        ))}
      </Section>
      <Section title={t('matchDetail.facts.title')} isPadded>
        <FormTextInput
          control={control}
          name="competition"
          label={t('matchForm.competition')}
          autoCapitalize="words"
        />
        <FormTextInput
          control={control}
          name="venue"
          label={t('matchDetail.facts.venue')}
          autoCapitalize="words"
        />
        {match.abandonment && (
          <FormTextInput control={control} name="reason" label={t('matchForm.reason')} multiline />
        )}
        <FormTextInput
          control={control}
          name="notes"
          label={t('matchForm.notes')}
          hint={t('matchForm.notesHint')}
          multiline
          contentStyle={styles.notes}
        />
      </Section>
      {!isShootoutFirst && shootoutSection}
    </FormScreen>
  )
}

export function MatchFormScreen({ route }) {
  const { matchId, isShootoutFirst } = route.params
  const { t } = useI18n()
  return (
    <MatchLoader matchId={matchId} title={t('matches.menu.edit')}>
      {(match) => <MatchForm match={match} isShootoutFirst={isShootoutFirst} />}
    </MatchLoader>
  )
}

const styles = StyleSheet.create({
  team: { flexDirection: 'row', gap: 12 },
  kit: { marginTop: 14 },
  teamName: { flex: 1 },
  notes: { minHeight: 112 },
})
