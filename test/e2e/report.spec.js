import { execFileSync } from 'node:child_process'

import { expect, test } from '@playwright/test'

import {
  ABANDONED_MATCH,
  BUSY_MATCH,
  GOALLESS_MATCH,
  LONGEST_MATCH,
  NORMAL_MATCH,
  SHOOTOUT_MATCH,
} from '../reportMatches'
import { openPreview } from './preview'

const PAGE_CENTER_PT = 297

let preview

test.beforeEach(async ({ page }) => {
  preview = await openPreview(page)
})

test.afterEach(() => {
  expect(preview.consoleProblems).toEqual([])
})

/** Shares the report from the phone, prints the shared HTML and returns the PDF's path. */
async function printReport(match, languageCode = 'en') {
  const { page, phone, reset, evaluateEnvironment } = preview
  await reset({ matches: [match], languageCode, settings: { showsOffenceCodes: true } })
  for (const testId of [`match-${match.id}`, 'open-report', 'preview-report', 'share-report']) {
    await phone.getByTestId(testId).click()
  }
  const getSharedHtml = () => evaluateEnvironment((fakes) => fakes.phone.share.sharedFiles[0]?.text)
  await expect.poll(getSharedHtml).toBeDefined()

  const path = test.info().outputPath('report.pdf')
  const printPage = await page.context().newPage()
  await printPage.setContent(await getSharedHtml())
  // Chromium's default is US Letter, so A4 can only come from the document.
  await printPage.pdf({ path, preferCSSPageSize: true })
  return path
}

function readPdfInfo(path) {
  return execFileSync('pdfinfo', [path], { encoding: 'utf8' })
}

/** Returns the text in reading rows, without direction marks and with single spaces. */
function readPdfText(path, options = []) {
  return execFileSync('pdftotext', ['-layout', ...options, path, '-'], { encoding: 'utf8' })
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
}

function readColumnText(path, side) {
  const x = side === 'home' ? 0 : PAGE_CENTER_PT
  return readPdfText(path, ['-x', x, '-y', 0, '-W', PAGE_CENTER_PT, '-H', 842].map(String))
}

test('the PDF is A4', async () => {
  expect(readPdfInfo(await printReport(NORMAL_MATCH))).toMatch(/Page size: .* \(A4\)/)
})

for (const [name, match] of Object.entries({
  'a goalless match': GOALLESS_MATCH,
  'a normal match': NORMAL_MATCH,
  'a match of 24 events': BUSY_MATCH,
  'a shoot-out': SHOOTOUT_MATCH,
  'an abandoned match': ABANDONED_MATCH,
})) {
  test(`${name} fits one page`, async () => {
    expect(readPdfInfo(await printReport(match))).toMatch(/Pages: +1\n/)
  })
}

test('the PDF has the heading, the totals and the signature lines', async () => {
  const text = readPdfText(await printReport(NORMAL_MATCH))

  expect(text).toMatch(/County Cup Saturday,? 9 January 2027 14:00 .* Mill Lane Alex Morgan/)
  expect(text).toContain('Riverside 3 2 0 1 2 Oakfield 1 2 1 0 2')
  expect(text).toContain('SIGNATURES Referee Team representative Team representative')
})

test('each team has its goals in its own column', async () => {
  const path = await printReport(NORMAL_MATCH)

  expect(readColumnText(path, 'home')).toContain('88′ 3 Callum Doyle (og)')
  expect(readColumnText(path, 'away')).toContain('33′ 10 Rui Silva (pen)')
})

test('the notes move to the second page whole, with the signatures', async () => {
  const notes = ['First line', ...Array(20).fill('More'), 'Last line'].join('\n')
  const text = readPdfText(await printReport({ ...BUSY_MATCH, notes }), ['-f', '2', '-l', '2'])

  expect(text).toMatch(/NOTES First line .* Last line SIGNATURES/)
})

for (const language of ['de', 'ja', 'ar']) {
  test(`a match of 24 events fits one page in ${language}`, async () => {
    expect(readPdfInfo(await printReport(BUSY_MATCH, language))).toMatch(/Pages: +1\n/)
  })
}

test('a report of 60 events repeats the team and section headings on its second page', async () => {
  const text = readPdfText(await printReport(LONGEST_MATCH), ['-f', '2', '-l', '2'])

  expect(text).toMatch(/^ ?Borussia Mönchengladbach .*Wolverhampton .* XI CAUTIONS CAUTIONS/)
})
