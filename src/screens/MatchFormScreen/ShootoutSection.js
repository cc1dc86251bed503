import { useEffect } from 'react'
import { useController, useFieldArray, useFormState, useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'

import {
  Button,
  ChoiceChips,
  getTeamName,
  InlineNotice,
  Section,
  showErrorToast,
} from '../../components'
import { useI18n } from '../../i18n'
import { getShootoutStatus, SIDES } from '../../match'
import { KickRow } from './KickRow'
import { assignKickSides, getDecidingKickCount } from './matchValues'

function ShootoutStatus({ values, teams }) {
  const { t, format } = useI18n()
  const kickCount = getDecidingKickCount(values)
  if (kickCount !== null && kickCount < values.kicks.length) {
    const message = t('matchForm.shootout.decidedEarlier', { kickCount })
    return <InlineNotice tone="error" message={message} />
  }
  const { homeScore, awayScore, winner } = getShootoutStatus(assignKickSides(values))
  const score = format.score(homeScore, awayScore)
  const message = winner
    ? t('matchForm.shootout.winner', { score, team: getTeamName(teams, winner, t) })
    : t('matchForm.shootout.undecided', { score })
  return <InlineNotice message={message} />
}

/** The list's error has no field to focus and may be off screen, so each refused save shows it. */
function useKicksErrorToast(control) {
  const { errors, submitCount } = useFormState({ control })
  const message = errors.kicks?.root?.message ?? errors.kicks?.message
  useEffect(() => {
    if (message) showErrorToast(message)
  }, [message, submitCount])
}

export function ShootoutSection({ control, preset }) {
  const { t } = useI18n()
  const { fields, append, remove } = useFieldArray({ control, name: 'kicks' })
  const { field: firstSideField } = useController({ control, name: 'firstSide' })
  const [kicks, homeName, awayName] = useWatch({ control, name: ['kicks', 'homeName', 'awayName'] })
  const teams = { homeName, awayName }
  const firstSide = firstSideField.value
  const hasKicks = fields.length > 0
  useKicksErrorToast(control)

  return (
    <Section title={t('matchForm.shootout.title')} isPadded>
      {hasKicks && (
        <>
          <Text variant="bodyLarge">{t('matchForm.shootout.firstSide')}</Text>
          <ChoiceChips
            label={t('matchForm.shootout.firstSide')}
            options={SIDES.map((side) => ({ value: side, label: getTeamName(teams, side, t) }))}
            value={firstSide}
            onChange={firstSideField.onChange}
          />
          <Text variant="bodyMedium">{t('matchForm.shootout.hint')}</Text>
          {assignKickSides({ kicks: fields, firstSide }).map(({ id, order, side }) => (
            <KickRow
              key={id}
              control={control}
              order={order}
              teamName={getTeamName(teams, side, t)}
              kitColors={preset[`${side}Colors`]}
            />
          ))}
          <ShootoutStatus values={{ kicks, firstSide }} teams={teams} />
        </>
      )}
      <View style={styles.actions}>
        {getDecidingKickCount({ kicks, firstSide }) === null && (
          <Button
            mode="tonal"
            icon="plus"
            label={t('matchForm.shootout.add')}
            style={styles.action}
            onPress={() => append({ playerNumber: '', scored: true }, { shouldFocus: false })}
          />
        )}
        {hasKicks && (
          <Button
            mode="destructive"
            label={t('matchForm.shootout.removeLast')}
            style={styles.action}
            onPress={() => remove(fields.length - 1)}
          />
        )}
      </View>
    </Section>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: { flexGrow: 1, flexShrink: 1 },
})
