import { useI18n } from '../../../../src/i18n'
import { CAUTION_OFFENCES, SENDING_OFF_OFFENCES } from '../../../../src/match'
import { ListHeader, ListRow, ScrollList } from '../../components'

/** `onPick` gets one of the Law 12 offences for the card, or null. */
export function OffencePicker({ event, onPick, onBack }) {
  const { t } = useI18n()
  const offences = event.type === 'red' ? SENDING_OFF_OFFENCES : CAUTION_OFFENCES
  return (
    <ScrollList
      testID="watch-offence-screen"
      header={<ListHeader title={t('events.offence')} onBack={onBack} />}
    >
      {[...offences, null].map((offence) => (
        <ListRow
          key={offence}
          testID={`watch-offence-${offence ?? 'none'}`}
          role="radio"
          aria-checked={offence === event.offence}
          icon={offence === event.offence ? 'radiobox-marked' : 'radiobox-blank'}
          label={offence ? t(`offences.${offence}`) : t('events.notSet')}
          onPress={() => onPick(offence)}
        />
      ))}
    </ScrollList>
  )
}
