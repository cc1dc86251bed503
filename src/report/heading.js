import {
  formatEventMinute,
  getPeriodKey,
  getPeriodScores,
  getScore,
  getShootoutStatus,
  getWinner,
} from '../match'
import { html, renderTextList } from './html'

function renderField(label, value) {
  return html`<div class="field">
    <div class="label">${label}</div>
    <div class="field-value">${value}</div>
  </div>`
}

const renderUserText = (text) => html`<bdi>${text}</bdi>`

/** An empty field keeps its box, to be filled in by hand. */
export function renderFacts({ match, t, format }) {
  return html`<section id="facts">
    ${renderField(t('report.fields.competition'), renderUserText(match.competition))}
    ${renderField(t('report.fields.date'), format.date(match.startedAt, 'fullDate'))}
    ${renderField(t('report.fields.kickoff'), format.date(match.startedAt, 'time'))}
    ${renderField(t('report.fields.venue'), renderUserText(match.venue))}
    ${renderField(t('report.fields.referee'), renderUserText(match.refereeName))}
    ${renderField(t('report.fields.assistants'), renderTextList(match.assistantNames))}
  </section>`
}

function renderPeriodFields({ match, preset, t, format }) {
  const { abandonment } = match
  return getPeriodScores(match).map(({ periodIndex, home, away }) => {
    const isInterrupted =
      abandonment?.matchPhase === 'play' && abandonment.periodIndex === periodIndex
    const label = isInterrupted
      ? t('report.result.whenAbandoned')
      : t(`matchDetail.breaks.${getPeriodKey(periodIndex, preset)}`)
    return renderField(label, match.isScoreRecorded && format.score(home, away))
  })
}

function renderShootoutField({ match, t, format }) {
  if (match.kicks.length === 0) return null
  const { homeScore, awayScore } = getShootoutStatus(match.kicks)
  return renderField(t('report.sections.shootout'), format.score(homeScore, awayScore))
}

function getOutcomeText({ abandonment, isScoreRecorded, kicks }, t) {
  if (abandonment) return t('report.result.abandoned')
  if (!isScoreRecorded) return t('report.entries.notRecorded')
  return kicks.length > 0 ? t('report.result.undecided') : t('report.result.draw')
}

function renderOutcomeField({ match, teamNames, t }) {
  const winner = getWinner(match)
  if (winner) return renderField(t('report.result.winner'), renderUserText(teamNames[winner]))
  return renderField(t('report.result.outcome'), getOutcomeText(match, t))
}

function renderAbandonment({ match: { abandonment }, preset, t }) {
  if (!abandonment) return null
  const { matchPhase, reason } = abandonment
  const minute = formatEventMinute(abandonment, preset)
  const phase = matchPhase !== 'play' && t(`report.entries.phases.${matchPhase}`)
  return html`<div id="abandonment">
    <h2>${t('report.result.abandonedAt', { minute })} ${phase && html`· ${phase}`}</h2>
    ${renderField(t('report.result.reason'), renderUserText(reason))}
  </div>`
}

export function renderResult(context) {
  const { match, teamNames, t } = context
  const score = getScore(match.events)
  const renderTeam = (side) =>
    html`<div class="team ${side}">
      <div class="label">${t(`common.sides.${side}`)}</div>
      <div class="team-name">${renderUserText(teamNames[side])}</div>
    </div>`
  const renderScore = (side) =>
    html`<div class="score">${match.isScoreRecorded && score[side]}</div>`
  return html`<section id="result">
    <div id="scoreboard">
      ${renderTeam('home')} ${renderScore('home')} ${renderScore('away')} ${renderTeam('away')}
    </div>
    <div id="periods">
      ${renderPeriodFields(context)} ${renderShootoutField(context)} ${renderOutcomeField(context)}
    </div>
    ${renderAbandonment(context)}
  </section>`
}
