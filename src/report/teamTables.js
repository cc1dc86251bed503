import { getDisciplineTotals, getScore, getScoringSide, mapSides, SIDES } from '../match'
import {
  renderCaution,
  renderGoal,
  renderKick,
  renderOfficialCard,
  renderPlayerCard,
  renderSinBin,
  renderSubstitution,
} from './entries'
import { html } from './html'

const ITEM_RENDERERS = {
  goals: renderGoal,
  cautions: renderCaution,
  sendingOffs: renderPlayerCard,
  sinBins: renderSinBin,
  officials: renderOfficialCard,
  substitutions: renderSubstitution,
  shootout: renderKick,
}

/** An empty section is a nil return, so it is listed unless it cannot apply to the match. */
function isSectionListed(name, groups, preset) {
  if (groups[name].length > 0) return true
  if (name === 'sinBins') return preset.sinBinMin > 0
  return name !== 'officials' && name !== 'shootout'
}

function getColumnSide(item) {
  return item.type === 'goal' ? getScoringSide(item) : item.side
}

function renderSection(name, items, context) {
  const { t, match } = context
  const emptyText = match.isScoreRecorded
    ? t('report.entries.none')
    : t('report.entries.notRecorded')
  const cells = mapSides((side) => {
    const sideItems = items.filter((item) => getColumnSide(item) === side)
    if (sideItems.length === 0) return [html`<div class="empty">${emptyText}</div>`]
    return sideItems.map((item) => ITEM_RENDERERS[name](item, context))
  })
  const rows = Array.from(
    { length: Math.max(cells.home.length, cells.away.length) },
    (_, index) =>
      html`<tr>
        ${SIDES.map((side) => html`<td data-side="${side}">${cells[side][index]}</td>`)}
      </tr>`,
  )
  return html`<table id="${name}" class="columns section">
    <thead>
      <tr>
        ${SIDES.map(() => html`<th class="heading">${t(`report.sections.${name}`)}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`
}

/** The sections are nested tables, so that a new page repeats the team and section headings. */
export function renderEventTable(groups, context) {
  const sections = Object.keys(ITEM_RENDERERS)
    .filter((name) => isSectionListed(name, groups, context.preset))
    .map((name) => renderSection(name, groups[name], context))
  return html`<table>
    <thead class="columns teams">
      <tr>
        ${SIDES.map((side) => html`<th scope="col"><bdi>${context.teamNames[side]}</bdi></th>`)}
      </tr>
    </thead>
    <tbody>
      <tr>
        <td colspan="2">${sections}</td>
      </tr>
    </tbody>
  </table>`
}

function countTotals(groups, { match, preset }) {
  const score = getScore(match.events)
  const discipline = getDisciplineTotals(match.events, preset)
  return mapSides((side) => {
    const countItems = (name) => groups[name].filter((item) => item.side === side).length
    return {
      goals: score[side],
      cautions: discipline[side].cautionCount,
      sendingOffs: discipline[side].sendingOffCount,
      sinBins: discipline[side].sinBinCount,
      officials: countItems('officials'),
      substitutions: countItems('substitutions'),
    }
  })
}

/** Without a recorded score the cells are blank, to be filled in by hand. */
export function renderTotalsTable(groups, context) {
  const { t, match, preset, teamNames } = context
  const totals = countTotals(groups, context)
  const names = Object.keys(totals.home).filter((name) => isSectionListed(name, groups, preset))
  const renderRow = (side) =>
    html`<tr>
      <th scope="row"><bdi>${teamNames[side]}</bdi></th>
      ${names.map((name) => html`<td>${match.isScoreRecorded && totals[side][name]}</td>`)}
    </tr>`
  return html`<table id="totals">
    <thead>
      <tr>
        <th class="heading">${t('report.sections.totals')}</th>
        ${names.map((name) => html`<th scope="col">${t(`report.sections.${name}`)}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${SIDES.map(renderRow)}
    </tbody>
  </table>`
}
