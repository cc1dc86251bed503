import { useTheme } from 'react-native-paper'

import { BarRow, Section, SectionHeading } from '../../components'
import { useI18n } from '../../i18n'
import { getCautionsByOffence } from '../../stats'

export function OffenceChart({ summaries }) {
  const { t, format } = useI18n()
  const { colors } = useTheme()
  const rows = getCautionsByOffence(summaries)
  if (rows.length === 0) return null
  const maxCount = Math.max(...rows.map(({ count }) => count))
  return (
    <Section isPadded>
      <SectionHeading>{t('stats.cautionsByOffence')}</SectionHeading>
      {rows.map(({ offence, count }) => (
        <BarRow
          key={offence}
          label={
            offence === 'unspecified' ? t('eventForm.noOffence') : t(`common.offences.${offence}`)
          }
          value={format.number(count)}
          fraction={count / maxCount}
          color={colors.yellowCard}
        />
      ))}
    </Section>
  )
}
