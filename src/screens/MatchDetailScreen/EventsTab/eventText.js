import { formatEventTime } from '../../../components'

function formatPerson(number, name, t) {
  if (name) return number ? `${number} ${name}` : name
  return number ? t('matchDetail.events.playerNumber', { number }) : null
}

function describeSubstitution(event, t) {
  const leaving = formatPerson(event.playerNumber, event.playerName, t)
  const entering = formatPerson(event.playerInNumber, event.playerInName, t)
  const typeName = t('common.eventTypes.sub')
  if (entering) {
    const detail = leaving ? t('matchDetail.events.replaces', { player: leaving }) : typeName
    return { title: entering, details: [detail] }
  }
  return { title: typeName, details: [leaving && t('matchDetail.events.off', { player: leaving })] }
}

function describeGoal(event, score, { t, format }) {
  return {
    title: formatPerson(event.playerNumber, event.playerName, t) ?? t('common.eventTypes.goal'),
    details: [
      format.score(score.home, score.away),
      event.isPenalty && t('eventForm.penalty'),
      event.isOwnGoal && t('eventForm.ownGoal'),
    ],
  }
}

function describeSanction(event, t) {
  const person = formatPerson(event.playerNumber, event.playerName, t)
  const typeName = t(`common.eventTypes.${event.type}`)
  const isPlainCard = event.type === 'yellow' || event.type === 'red'
  return {
    title: person ?? typeName,
    details: [
      person && !(isPlainCard && event.offence) && typeName,
      event.recipientType !== 'player' && t(`common.recipientTypes.${event.recipientType}`),
      event.offence && t(`common.offences.${event.offence}`),
    ],
  }
}

function describeByType(event, score, { t, format }) {
  if (event.type === 'goal') return describeGoal(event, score, { t, format })
  return event.type === 'sub' ? describeSubstitution(event, t) : describeSanction(event, t)
}

/** Returns the { time, title, detail } texts of a timeline row of kind 'event'. */
export function describeEvent({ event, score }, preset, { t, format }) {
  const { title, details } = describeByType(event, score, { t, format })
  const time = formatEventTime(event, preset, t)
  return { time, title, detail: details.filter(Boolean).join(' · ') }
}
