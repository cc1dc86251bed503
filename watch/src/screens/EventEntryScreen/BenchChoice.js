import { useI18n } from '../../../../src/i18n'
import { ListHeader, ListRow, ScrollList } from '../../components'

/** Asks who on the bench receives a card. `onChoose` gets the recipientType. */
export function BenchChoice({ title, leading, onChoose, onBack }) {
  const { t } = useI18n()
  return (
    <ScrollList
      testID="watch-bench-screen"
      header={<ListHeader title={title} leading={leading} onBack={onBack} />}
    >
      <ListRow
        testID="watch-recipient-substitute"
        icon="tshirt-crew"
        label={t('entry.substitute')}
        onPress={() => onChoose('substitute')}
      />
      <ListRow
        testID="watch-recipient-official"
        icon="account-tie"
        label={t('entry.official')}
        onPress={() => onChoose('official')}
      />
    </ScrollList>
  )
}
