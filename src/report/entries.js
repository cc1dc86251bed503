import { formatEventMinute, getEventMinute, isSendingOff } from '../match'
import { html, renderTextList } from './html'
import { OFFENCE_CODES, SECOND_CAUTION_CODE } from './offenceCodes'

function renderPerson(number, name, t) {
  if (name) return html`${number && html`<b>${number}</b> `}<bdi>${name}</bdi>`
  if (number) return t('matchDetail.events.playerNumber', { number })
  return html`<i>${t('report.entries.noPlayer')}</i>`
}

function renderEntry({ marker, title, details = [], value }) {
  return html`<div class="entry">
    <div class="marker"><bdi dir="ltr">${marker}</bdi></div>
    <div class="description">
      <div class="title">${title}</div>
      <div class="details">${renderTextList(details)}</div>
    </div>
    ${value && html`<div class="value">${value}</div>`}
  </div>`
}

/** An event outside play has the last regulation minute played, and names its phase. */
function renderEvent(event, { title, details = [], value }, { preset, t }) {
  const isInPlay = event.matchPhase === 'play'
  return renderEntry({
    marker: isInPlay
      ? formatEventMinute(event, preset)
      : `${getEventMinute(event, preset).minute}′`,
    title: title ?? renderPerson(event.playerNumber, event.playerName, t),
    details: [...details, !isInPlay && t(`report.entries.phases.${event.matchPhase}`)],
    value,
  })
}

export function renderGoal(goal, context) {
  const { t, format, teamNames } = context
  const title = html`${renderPerson(goal.playerNumber, goal.playerName, t)}
  ${goal.isPenalty && t('report.entries.penalty')} ${goal.isOwnGoal && t('report.entries.ownGoal')}`
  // An own goal is in the opponents' column, so it names the scorer's team.
  const details = [goal.isOwnGoal && teamNames[goal.side]]
  const value = format.score(goal.score.home, goal.score.away)
  return renderEvent(goal, { title, details, value }, context)
}

/** Returns the offence's text and code. The offence of a second caution is with the cautions. */
function describeOffence({ type, offence }, t) {
  if (type === 'secondYellowRed') {
    return { text: t('common.eventTypes.secondYellowRed'), code: SECOND_CAUTION_CODE }
  }
  return offence ? { text: t(`common.offences.${offence}`), code: OFFENCE_CODES[offence] } : {}
}

export function renderPlayerCard(card, context, remarks = []) {
  const { t, showsOffenceCodes } = context
  const { text, code } = describeOffence(card, t)
  const role = card.recipientType === 'substitute' && t('common.recipientTypes.substitute')
  const value = showsOffenceCodes && code
  return renderEvent(card, { details: [text, ...remarks, role], value }, context)
}

export function renderCaution(caution, context) {
  const { t } = context
  const remark = caution.isSecondCaution
    ? t('common.eventTypes.secondYellowRed')
    : caution.type === 'sinBin' && t('common.eventTypes.sinBin')
  return renderPlayerCard(caution, context, [remark])
}

export function renderSinBin(sinBin, context) {
  const duration = context.t('common.units.minutes', { value: context.preset.sinBinMin })
  return renderPlayerCard(sinBin, context, [duration])
}

export function renderOfficialCard(card, context) {
  const { t } = context
  const sanction = isSendingOff(card) ? t('common.eventTypes.red') : t('common.eventTypes.yellow')
  return renderEvent(card, { details: [sanction, describeOffence(card, t).text] }, context)
}

export function renderSubstitution(event, context) {
  const { t } = context
  const renderPlayer = (label, number, name) =>
    html`<span><span class="label">${label}</span> ${renderPerson(number, name, t)}</span>`
  const title = html`<div class="substitution">
    ${renderPlayer(t('report.entries.off'), event.playerNumber, event.playerName)}
    ${renderPlayer(t('report.entries.on'), event.playerInNumber, event.playerInName)}
  </div>`
  return renderEvent(event, { title }, context)
}

export function renderKick({ order, playerNumber, playerName, scored, score }, { t, format }) {
  const outcome = scored ? t('matchForm.shootout.scored') : t('matchForm.shootout.missed')
  return renderEntry({
    marker: `${order + 1}.`,
    title: html`<span class="kick ${scored && 'scored'}">${outcome}</span>
      ${playerNumber && renderPerson(playerNumber, playerName, t)}`,
    value: format.score(score.home, score.away),
  })
}
