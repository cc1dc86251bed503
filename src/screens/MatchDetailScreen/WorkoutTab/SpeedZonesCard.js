import { useTheme } from 'react-native-paper'

import { BarRow, Section, SectionHeading } from '../../../components'
import { useI18n } from '../../../i18n'
import { SPEED_ZONES } from '../../../workout'

const COLOR_ROLES = { walk: 'zoneWalk', jog: 'zoneJog', run: 'zoneRun', sprint: 'zoneSprint' }

export function SpeedZonesCard({ zoneDistanceM, unit }) {
  const { t, format } = useI18n()
  const { colors } = useTheme()
  const maxDistanceM = Math.max(...Object.values(zoneDistanceM))

  function formatRange(minKmh, maxKmh) {
    const values = {
      min: format.speed(minKmh, unit),
      max: format.speed(maxKmh, unit),
      unit: t(`workout.zones.units.${unit}`),
    }
    if (minKmh === 0) return t('workout.zones.below', values)
    if (maxKmh === Infinity) return t('workout.zones.above', values)
    return t('workout.zones.between', values)
  }

  return (
    <Section isPadded>
      <SectionHeading>{t('workout.zones.title')}</SectionHeading>
      {SPEED_ZONES.map(({ zone, minKmh, maxKmh }) => (
        <BarRow
          key={zone}
          label={t(`workout.zones.names.${zone}`)}
          detail={formatRange(minKmh, maxKmh)}
          value={format.distance(zoneDistanceM[zone], unit)}
          fraction={zoneDistanceM[zone] / maxDistanceM}
          color={colors[COLOR_ROLES[zone]]}
        />
      ))}
    </Section>
  )
}
