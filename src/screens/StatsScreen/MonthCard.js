import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { Figure, FigureRow, Section, SectionHeading } from '../../components'
import { useI18n } from '../../i18n'
import { selectIsSubscribed, selectSettings } from '../../redux'
import { getTotals } from '../../stats'
import { useThemedStyles } from '../../theme'

export function MonthCard({ monthGroup }) {
  const { t, format } = useI18n()
  const styles = useThemedStyles(createStyles)
  const isSubscribed = useSelector(selectIsSubscribed)
  const { distanceUnit } = useSelector(selectSettings)
  const totals = getTotals(monthGroup.summaries)
  const matches = { label: t('stats.matches'), value: format.number(totals.matchCount) }
  const minutes = { label: t('stats.minutes'), value: format.number(totals.playedMin) }
  const cards = {
    label: t('stats.cards'),
    value: format.number(totals.cautions.total + totals.sendingsOff.total),
  }
  const distance = {
    label: t('stats.covered'),
    value: format.distance(totals.distanceM.total, distanceUnit, 0),
  }
  const figures = isSubscribed ? [matches, cards, distance] : [matches, minutes]
  return (
    <Section isPadded style={styles.card}>
      <SectionHeading style={styles.heading}>
        {t('stats.monthSoFar', { month: format.month(monthGroup.month) })}
      </SectionHeading>
      <FigureRow>
        {figures.map((figure) => (
          <Figure key={figure.label} isOnHero style={styles.figure} {...figure} />
        ))}
      </FigureRow>
    </Section>
  )
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { gap: 6, backgroundColor: colors.hero },
    figure: { flexGrow: 0, minWidth: '31%' },
    heading: { color: colors.heroAccent },
  })
