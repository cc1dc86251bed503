import { useWatch } from 'react-hook-form'
import { StyleSheet } from 'react-native'

import {
  ChoiceChips,
  EventIcon,
  getTeamName,
  Kit,
  OptionRow,
  Section,
  SwitchRow,
} from '../../components'
import { useI18n } from '../../i18n'
import { EVENT_TYPES, getOppositeSide, RECIPIENT_TYPES, SIDES } from '../../match'
import { ChoiceTiles } from './ChoiceTiles'
import { getOffences, isCardType } from './eventValues'
import { PlayerSection } from './PlayerSection'
import { TimeSection } from './TimeSection'
import { useSquadNames } from './useSquadNames'

function GoalSection({ values, preset, setValues }) {
  const { t } = useI18n()
  const team = getTeamName(preset, getOppositeSide(values.side), t)
  return (
    <Section>
      <SwitchRow
        label={t('eventForm.penalty')}
        value={values.isPenalty}
        onChange={(isPenalty) => setValues({ isPenalty, isOwnGoal: false })}
      />
      <SwitchRow
        label={t('eventForm.ownGoal')}
        description={t('eventForm.ownGoalHint', { team })}
        value={values.isOwnGoal}
        onChange={(isOwnGoal) => setValues({ isOwnGoal, isPenalty: false })}
      />
    </Section>
  )
}

function OffenceSection({ values, setValues }) {
  const { t } = useI18n()
  const offences = getOffences(values.type)
  if (offences.length === 0) return null
  return (
    <Section>
      <OptionRow
        label={t('eventForm.offence')}
        options={[
          { value: null, label: t('eventForm.noOffence') },
          ...offences.map((value) => ({ value, label: t(`common.offences.${value}`) })),
        ]}
        value={offences.includes(values.offence) ? values.offence : null}
        onChange={(offence) => setValues({ offence })}
      />
    </Section>
  )
}

function PeopleSections({ form, values, squad, setValues }) {
  const { t } = useI18n()
  const players = squad.filter(({ side }) => side === values.side)
  if (values.type === 'sub') {
    return (
      <>
        <PlayerSection form={form} title={t('eventForm.off')} prefix="player" players={players} />
        <PlayerSection form={form} title={t('eventForm.on')} prefix="playerIn" players={players} />
      </>
    )
  }
  if (!isCardType(values.type)) {
    const title = t('common.recipientTypes.player')
    return <PlayerSection form={form} title={title} prefix="player" players={players} />
  }
  return (
    <PlayerSection
      form={form}
      title={t('eventForm.shownTo')}
      prefix="player"
      players={values.recipientType === 'official' ? [] : players}
    >
      <ChoiceChips
        label={t('eventForm.shownTo')}
        options={RECIPIENT_TYPES.map((value) => ({
          value,
          label: t(`common.recipientTypes.${value}`),
        }))}
        value={values.recipientType}
        onChange={(recipientType) => setValues({ recipientType })}
      />
    </PlayerSection>
  )
}

/** The fields that apply to the chosen type. `event` is undefined for a new event. */
export function EventFields({ form, match, event }) {
  const { t } = useI18n()
  const values = useWatch({ control: form.control })
  const preset = match.presetSnapshot
  const offersSinBin = preset.sinBinMin > 0 || event?.type === 'sinBin'
  const isGoal = values.type === 'goal'
  useSquadNames(form, preset.squad)

  function setValues(changes) {
    for (const [name, value] of Object.entries(changes)) {
      form.setValue(name, value, { shouldDirty: true })
    }
  }

  return (
    <>
      <ChoiceTiles
        label={t('eventForm.type')}
        options={EVENT_TYPES.filter((type) => type !== 'sinBin' || offersSinBin).map((type) => ({
          value: type,
          label: t(`common.eventTypes.${type}`),
          icon: <EventIcon type={type} size={22} />,
        }))}
        value={values.type}
        onChange={(type) => setValues({ type })}
      />
      <ChoiceTiles
        label={isGoal && values.isOwnGoal ? t('eventForm.playersTeam') : t('eventForm.team')}
        options={SIDES.map((side) => ({
          value: side,
          label: getTeamName(preset, side, t),
          icon: <Kit colors={preset[`${side}Colors`]} size={28} />,
        }))}
        value={values.side}
        tileStyle={styles.teamTile}
        onChange={(side) => setValues({ side })}
      />
      <OffenceSection values={values} setValues={setValues} />
      <TimeSection control={form.control} match={match} event={event} isPlayOnly={isGoal} />
      {isGoal && <GoalSection values={values} preset={preset} setValues={setValues} />}
      <PeopleSections form={form} values={values} squad={preset.squad} setValues={setValues} />
    </>
  )
}

const styles = StyleSheet.create({ teamTile: { minWidth: '48%' } })
