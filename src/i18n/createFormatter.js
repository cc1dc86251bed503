const METERS_PER_UNIT = { km: 1000, mi: 1609.344 }
const RIGHT_TO_LEFT_ISOLATE = '\u2067'
const POP_DIRECTIONAL_ISOLATE = '\u2069'

const DATE_STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekdayAndDay: { weekday: 'short', day: 'numeric' },
  date: { day: 'numeric', month: 'long', year: 'numeric' },
  fullDate: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  monthAndYear: { month: 'long', year: 'numeric' },
}

/**
 * Returns the date and number formats of a locale. Distances need the translation keys
 * `common.units.km` and `common.units.mi`, each with a `value` placeholder.
 */
export function createFormatter({ locale, isRightToLeft, t }) {
  // Constructing an Intl format is slow on Hermes, so each one is built once, on first use.
  const dateFormats = {}
  const numberFormats = {}

  /** `value` is an ISO string or epoch milliseconds; `style` is a key of DATE_STYLES. */
  function formatDate(value, style = 'date') {
    dateFormats[style] ??= new Intl.DateTimeFormat(locale, DATE_STYLES[style])
    return dateFormats[style].format(new Date(value))
  }

  /** `month` is 1 for January. */
  function formatMonth(month, style = 'month') {
    return formatDate(new Date(2000, month - 1, 15), style)
  }

  function formatNumber(value, fractionDigits = 0) {
    numberFormats[fractionDigits] ??= new Intl.NumberFormat(locale, {
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    })
    return numberFormats[fractionDigits].format(value)
  }

  /** `unit` is 'km' or 'mi'. Returns the number with its unit. */
  function formatDistance(distanceM, unit, fractionDigits = 1) {
    const value = formatNumber(distanceM / METERS_PER_UNIT[unit], fractionDigits)
    return t(`common.units.${unit}`, { value })
  }

  /** Returns the number alone, in `unit` per hour. */
  function formatSpeed(speedKmh, unit) {
    return formatNumber((speedKmh * METERS_PER_UNIT.km) / METERS_PER_UNIT[unit], 1)
  }

  /** The home score is on the side where a row starts, as the home team is. */
  function formatScore(homeScore, awayScore) {
    const score = `${homeScore}–${awayScore}`
    return isRightToLeft ? RIGHT_TO_LEFT_ISOLATE + score + POP_DIRECTIONAL_ISOLATE : score
  }

  return {
    date: formatDate,
    month: formatMonth,
    number: formatNumber,
    distance: formatDistance,
    speed: formatSpeed,
    score: formatScore,
  }
}
