import { mapSides, SIDES } from '../match'
import { groupEvents } from './groupEvents'
import { renderFacts, renderResult } from './heading'
import { html } from './html'
import { renderStyleSheet } from './styleSheet'
import { renderEventTable, renderTotalsTable } from './teamTables'

function renderNotes({ match, t }) {
  return html`<section id="notes">
    <h2 class="heading">${t('report.fields.notes')}</h2>
    <div class="note-text">
      ${match.notes.split('\n').map((line) => html`<p dir="auto">${line}</p>`)}
    </div>
  </section>`
}

function renderSignatures({ match, teamNames, t }) {
  const renderLine = (role, name) =>
    html`<div class="signature">
      <div class="label">${role}</div>
      <bdi>${name}</bdi>
    </div>`
  return html`<section id="signatures">
    <h2 class="heading">${t('report.signatures.title')}</h2>
    <div class="signature-lines">
      ${renderLine(t('report.fields.referee'), match.refereeName)}
      ${SIDES.map((side) => renderLine(t('report.signatures.team'), teamNames[side]))}
    </div>
  </section>`
}

/**
 * Returns the report of a finished match as a self-contained HTML document for REPORT_PAGE.
 *
 * @param {object} localization `{ t, format, language, isRightToLeft }`.
 * @param {boolean} [options.showsOffenceCodes] Adds the FA's C1-C7 and S1-S7.
 */
export function createReportHtml(match, localization, { showsOffenceCodes = false } = {}) {
  const { t, format, language, isRightToLeft } = localization
  const preset = match.presetSnapshot
  const teamNames = mapSides((side) => preset[`${side}Name`] || t(`common.sides.${side}`))
  const context = { match, preset, teamNames, showsOffenceCodes, t, format }
  const groups = groupEvents(match)
  const fixture = t('matches.fixture', teamNames)
  const date = format.date(match.startedAt)

  return html`<!doctype html>
    <html lang="${language}" dir="${isRightToLeft ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8" />
        <title>${fixture} · ${date}</title>
        ${renderStyleSheet({ fixture, date })}
      </head>
      <body>
        <header>
          <h1>${t('report.title')}</h1>
          <div class="label">Refdial</div>
        </header>
        ${renderFacts(context)} ${renderResult(context)} ${renderEventTable(groups, context)}
        ${renderTotalsTable(groups, context)} ${renderNotes(context)} ${renderSignatures(context)}
      </body>
    </html>`.markup
}
