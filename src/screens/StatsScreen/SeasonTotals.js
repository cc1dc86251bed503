import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'
import { useSelector } from 'react-redux'

import { CardIcon, Section, SectionHeading } from '../../components'
import { useI18n } from '../../i18n'
import { selectIsSubscribed, selectSettings } from '../../redux'
import { useThemedStyles } from '../../theme'
import { FigureGrid } from './FigureGrid'

const NO_VALUE = '–'
const YELLOW_CARD = <CardIcon type="yellow" size={22} />
const RED_CARD = <CardIcon type="red" size={22} />

function getScoreFigures(totals, formatMeasure, t) {
  return [
    { label: t('stats.goals'), value: formatMeasure(totals.goals) },
    { label: t('stats.cautions'), value: formatMeasure(totals.cautions), icon: YELLOW_CARD },
    { label: t('stats.sendingsOff'), value: formatMeasure(totals.sendingsOff), icon: RED_CARD },
  ]
}

export function SeasonAverages({ totals }) {
  const { t, format } = useI18n()
  const styles = useThemedStyles(createStyles)
  const { distanceUnit } = useSelector(selectSettings)
  const averageM = totals.distanceM.average

  function formatAverage({ average }) {
    if (average === null) return NO_VALUE
    // One sending-off in a season must not read as none.
    return format.number(average, average > 0 && average < 0.1 ? 2 : 1)
  }

  const figures = [
    ...getScoreFigures(totals, formatAverage, t),
    { label: t('stats.sinBins'), value: formatAverage(totals.sinBins) },
    {
      label: t('stats.covered'),
      value: averageM === null ? NO_VALUE : format.distance(averageM, distanceUnit),
    },
  ]
  return (
    <Section isPadded>
      <SectionHeading>{t('stats.perMatch')}</SectionHeading>
      <FigureGrid figures={figures} />
      {totals.unrecordedMatchCount > 0 && (
        <Text variant="bodySmall" style={styles.note}>
          {t('stats.unrecordedNote', { count: totals.unrecordedMatchCount })}
        </Text>
      )}
    </Section>
  )
}

export function SeasonTotals({ totals }) {
  const { t, format } = useI18n()
  const isSubscribed = useSelector(selectIsSubscribed)
  const { distanceUnit } = useSelector(selectSettings)
  const freeFigures = [
    { label: t('stats.matches'), value: format.number(totals.matchCount) },
    { label: t('stats.minutes'), value: format.number(totals.playedMin) },
  ]
  const subscriberFigures = [
    { label: t('stats.covered'), value: format.distance(totals.distanceM.total, distanceUnit, 0) },
    ...getScoreFigures(totals, ({ total }) => format.number(total), t),
    { label: t('stats.sinBins'), value: format.number(totals.sinBins.total) },
    { label: t('stats.officialCards'), value: format.number(totals.officialCardCount) },
  ]
  return (
    <Section title={t('stats.season')} isPadded>
      <FigureGrid figures={isSubscribed ? [...freeFigures, ...subscriberFigures] : freeFigures} />
    </Section>
  )
}

const createStyles = (colors) => StyleSheet.create({ note: { color: colors.onSurfaceVariant } })
