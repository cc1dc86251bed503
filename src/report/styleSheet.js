import { REPORT_PAGE } from './page'

const { top, right, bottom, left } = REPORT_PAGE.margins
const PAGE_MARGIN = `${top}pt ${right}pt ${bottom}pt ${left}pt`
const FONT_FAMILY = "-apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif"
const THIN_RULE = '0.5pt solid #999'
const RULE = '0.75pt solid #000'
const THICK_RULE = '1.5pt solid #000'

// Only text and borders carry meaning: print engines may omit backgrounds.
const BODY_RULES = `
  * { box-sizing: border-box; margin: 0; padding: 0; }
  html { background: #fff; -webkit-text-size-adjust: none; }
  body { color: #000; font: 9pt/1.22 ${FONT_FAMILY}; overflow-wrap: anywhere; }
  /* A border on the edge of the page area would be clipped. */
  @media print { body { padding: 0 1pt; } }
  @media screen { body { padding: ${PAGE_MARGIN}; } }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { text-align: start; vertical-align: top; }
  .columns tr, #result, #totals, #notes, #signatures { break-inside: avoid; }
  i, .empty, .details, .label { color: #444; }
  .label { font-size: 7.5pt; }
  .heading { font-size: 8pt; font-weight: 700; text-transform: uppercase; }

  header { display: flex; align-items: baseline; justify-content: space-between; }
  h1 { padding-bottom: 5pt; font-size: 17pt; }
  #facts { display: grid; grid-template-columns: 36% 31% 33%; border-top: ${THICK_RULE}; }
  #facts .field { padding: 3pt 0; padding-inline-end: 10pt; border-bottom: ${THIN_RULE}; }
  .field-value { min-height: 12pt; font-size: 9.5pt; font-weight: 700; }

  #result { margin: 10pt 0; border: ${RULE}; }
  #scoreboard { display: flex; align-items: center; gap: 5pt; padding: 6pt 0; }
  .team { flex: 1; padding: 0 9pt; }
  .team.home { text-align: end; }
  .team-name { font-size: 14pt; font-weight: 700; line-height: 1.15; }
  .score { flex: none; width: 38pt; height: 34pt; border: ${THICK_RULE}; text-align: center;
    font-size: 23pt; font-weight: 700; line-height: 31pt; white-space: nowrap; }
  #periods { display: flex; border-top: ${THIN_RULE}; text-align: center; }
  #periods .field { display: flex; flex: 1; flex-direction: column; justify-content: space-between;
    min-width: 0; padding: 3pt 4pt; }
  #periods .field:last-child { min-width: 25%; }
  #periods .field + .field { border-inline-start: ${THIN_RULE}; }
  #abandonment { padding: 6pt 9pt; border-top: ${THICK_RULE}; }
  #abandonment h2 { margin-bottom: 3pt; font-size: 11pt; }
  #abandonment .field-value { font-weight: 400; }

  .columns th, .columns td { padding: 1.5pt 0; }
  .columns tr > :first-child { padding-inline-end: 10pt; border-inline-end: ${THIN_RULE}; }
  .columns tr > :last-child { padding-inline-start: 10pt; }
  .teams th { padding-bottom: 3pt; border-bottom: ${THICK_RULE}; font-size: 12pt; }
  .section thead { break-after: avoid; }
  .section th { padding-top: 6pt; border-bottom: ${THIN_RULE}; }
  .entry { display: flex; gap: 6pt; align-items: baseline; }
  .marker { flex: none; min-width: 30pt; font-variant-numeric: tabular-nums; }
  .description { display: flex; flex: 1; flex-wrap: wrap; align-items: baseline; gap: 0 6pt;
    min-width: 0; }
  .details { font-size: 8pt; }
  .value { flex: none; font-weight: 700; font-variant-numeric: tabular-nums; }
  .substitution { display: grid; grid-template-columns: 1fr 1fr; gap: 6pt; }
  #substitutions .title { width: 100%; }
  .kick { display: inline-block; min-width: 54pt; }
  .kick::before { content: ''; display: inline-block; box-sizing: border-box; width: 7.5pt;
    height: 7.5pt; margin-inline-end: 4pt; border: ${RULE}; border-radius: 50%; }
  .kick.scored::before { border-width: 4pt; }

  #totals { margin-top: 10pt; table-layout: auto; overflow-wrap: normal; }
  #totals th, #totals td { padding: 2.5pt 5pt; border-bottom: ${THIN_RULE}; text-align: center; }
  #totals tr > :first-child { width: 30%; padding-inline-start: 0; text-align: start;
    overflow-wrap: anywhere; }
  #totals thead th { border-bottom: ${THICK_RULE}; vertical-align: bottom; }
  #totals th[scope='col'] { width: 12%; font-size: 8pt; font-weight: 400; }
  #totals td { border-inline-start: ${THIN_RULE}; font-weight: 700; }

  #notes, #signatures { margin-top: 10pt; }
  #notes h2 { padding-bottom: 3pt; break-after: avoid; }
  .note-text { min-height: 40pt; padding: 5pt 7pt; border: ${THIN_RULE}; }
  .note-text p { min-height: 1em; }
  #signatures { break-before: avoid; }
  .signature-lines { display: flex; gap: 18pt; margin-top: 28pt; }
  .signature { flex: 1; padding-top: 3pt; border-top: ${RULE}; }
`

/** Escapes every character that could end the CSS string or the style element. */
function createCssString(text) {
  const escapeCharacter = (character) => `\\${character.charCodeAt(0).toString(16)} `
  return `"${text.replace(/["\\<>\n\r\f]/g, escapeCharacter)}"`
}

/** Returns the style element as a fragment. `fixture` and `date` identify each printed page. */
export function renderStyleSheet({ fixture, date }) {
  const pageRule = `@page {
    size: A4;
    margin: ${PAGE_MARGIN};
    color: #444;
    font: 7.5pt ${FONT_FAMILY};
    @bottom-left { content: ${createCssString(fixture)}; text-align: left; }
    @bottom-right { content: ${createCssString(date)} ' · ' counter(page) '/' counter(pages);
      width: 130pt; text-align: right; }
  }`
  return { markup: `<style>${pageRule}${BODY_RULES}</style>` }
}
