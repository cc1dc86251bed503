import {
  buildEvent,
  buildKicks,
  buildMatch,
  buildPeriod,
  buildPresetSnapshot,
} from '../../test/matchBuilders'
import { NORMAL_MATCH, SHOOTOUT_MATCH, UNRECORDED_MATCH } from '../../test/reportMatches'
import { getColumnRows, getElementText, getVisibleText } from '../../test/reportText'
import { createLocalization } from '../i18n/createLocalization'
import { translations } from '../i18n/translations'
import { CAUTION_OFFENCES, SENDING_OFF_OFFENCES } from '../match'
import { createReportHtml } from './createReportHtml'

const ENGLISH = createLocalization({ translations, language: 'en', regionCode: 'GB' })
const REID = { playerNumber: 7, playerName: 'Reid' }

function renderReport(overrides, options) {
  return createReportHtml(buildMatch(overrides), ENGLISH, options)
}

function renderHomeRows(sectionName, events, options) {
  return getColumnRows(
    renderReport({ events: events.map(buildEvent) }, options),
    sectionName,
    'home',
  )
}

function renderResultText(overrides) {
  return getElementText(renderReport(overrides), 'result')
}

describe('heading', () => {
  test('names the competition, venue, referee and assistants', () => {
    expect(getElementText(renderReport(NORMAL_MATCH), 'facts')).toMatch(
      /^Competition County Cup .* Venue Mill Lane Referee Alex Morgan Assistant referees Priya Shah · Chris Walker$/,
    )
  })

  test('has the score, the period scores and the winner', () => {
    expect(renderResultText(NORMAL_MATCH)).toBe(
      'Home Riverside 3 1 Away Oakfield Half-time 2–1 End of normal time 3–1 Winner Riverside',
    )
  })

  test('calls a level match a draw', () => {
    expect(renderResultText()).toContain('Result Draw')
  })

  test('has a score for each quarter', () => {
    const presetSnapshot = buildPresetSnapshot({ periods: 4 })
    const periods = [0, 1, 2, 3].map((index) => buildPeriod(index))
    expect(renderResultText({ presetSnapshot, periods })).toContain(
      'End of 1st quarter 0–0 Half-time 0–0 End of 3rd quarter 0–0 End of normal time 0–0',
    )
  })

  test('keeps the shoot-out apart from the score after extra time', () => {
    expect(renderResultText(SHOOTOUT_MATCH)).toContain(
      'End of extra time 1–1 Penalty shoot-out 5–4 Winner Riverside',
    )
  })

  test('names no winner after an unfinished shoot-out', () => {
    expect(renderResultText({ kicks: buildKicks('10') })).toContain('Result Not decided')
  })

  test('gives the minute and the reason of an abandonment, and no winner', () => {
    const abandonment = { periodIndex: 1, clockSec: 1300, matchPhase: 'play', reason: 'Fog' }
    expect(renderResultText({ abandonment, events: [buildEvent()] })).toContain(
      'When abandoned 1–0 Result Abandoned Match abandoned at 67′ Reason Fog',
    )
  })
})

describe('goals', () => {
  test('a penalty is marked (pen)', () => {
    expect(renderHomeRows('goals', [{ ...REID, isPenalty: true }])).toEqual([
      '11′ 7 Reid (pen) 1–0',
    ])
  })

  test('an own goal is marked (og) in the column of the team that it counts for', () => {
    expect(renderHomeRows('goals', [{ ...REID, side: 'away', isOwnGoal: true }])).toEqual([
      '11′ 7 Reid (og) Oakfield 1–0',
    ])
  })

  test('are in match order', () => {
    const goals = [{ playerNumber: 9, clockSec: 2770 }, { playerNumber: 7 }]
    expect(renderHomeRows('goals', goals)).toEqual(['11′ No. 7 1–0', '45+2′ No. 9 2–0'])
  })

  test('a goal without a scorer says so', () => {
    expect(renderHomeRows('goals', [{}])).toEqual(['11′ Name not recorded 1–0'])
  })

  test('a deleted goal is omitted', () => {
    expect(renderHomeRows('goals', [{ deleted: true }])).toEqual(['None'])
  })
})

describe('cards', () => {
  const TWO_CAUTIONS = [
    { ...REID, type: 'yellow', offence: 'dissent' },
    { ...REID, type: 'yellow', offence: 'delayingRestart', clockSec: 1200 },
  ]
  const OFFICIAL_CARD = { type: 'red', recipientType: 'official', playerName: 'Holt' }

  test('a second caution is listed with the cautions', () => {
    expect(renderHomeRows('cautions', TWO_CAUTIONS)).toEqual([
      '11′ 7 Reid Dissent',
      '21′ 7 Reid Delaying the restart · Second caution',
    ])
  })

  test('a second caution is listed with the sendings-off', () => {
    expect(renderHomeRows('sendingOffs', TWO_CAUTIONS)).toEqual(['21′ 7 Reid Second caution'])
  })

  test('a yellow card with its sin bin is one caution', () => {
    const events = [
      { ...REID, type: 'yellow' },
      { ...REID, type: 'sinBin', offence: 'dissent' },
    ]
    expect(renderHomeRows('cautions', events)).toEqual(['11′ 7 Reid Dissent'])
  })

  test('a sin bin has its length', () => {
    expect(renderHomeRows('sinBins', [{ ...REID, type: 'sinBin' }])).toEqual(['11′ 7 Reid 10 min'])
  })

  test('a competition without sin bins has no such section', () => {
    const markup = renderReport({ presetSnapshot: buildPresetSnapshot({ sinBinMin: 0 }) })
    expect(getVisibleText(markup)).not.toContain('Sin bins')
  })

  test('a card for a substitute says so', () => {
    const card = { ...REID, type: 'yellow', recipientType: 'substitute' }
    expect(renderHomeRows('cautions', [card])).toEqual(['11′ 7 Reid Substitute'])
  })

  test('a card after the match names the phase', () => {
    const card = { ...REID, type: 'red', periodIndex: 1, clockSec: 2900, matchPhase: 'fullTime' }
    expect(renderHomeRows('sendingOffs', [card])).toEqual(['90′ 7 Reid After the match'])
  })

  test('a card for a team official is in its own section', () => {
    expect(renderHomeRows('officials', [OFFICIAL_CARD])).toEqual(['11′ Holt Sending-off'])
  })

  test('a card for a team official is not among those for players', () => {
    expect(renderHomeRows('sendingOffs', [OFFICIAL_CARD])).toEqual(['None'])
  })

  describe('with FA codes', () => {
    function renderCodes(sectionName, events) {
      const rows = renderHomeRows(sectionName, events, { showsOffenceCodes: true })
      return rows.map((row) => row.slice(-2)).join(' ')
    }

    test('cautions are C1 to C7', () => {
      const cards = CAUTION_OFFENCES.map((offence) => ({ type: 'yellow', offence }))
      expect(renderCodes('cautions', cards)).toBe('C1 C2 C3 C4 C5 C6 C7')
    })

    test('direct sendings-off are S1 to S6', () => {
      const cards = SENDING_OFF_OFFENCES.map((offence) => ({ type: 'red', offence }))
      expect(renderCodes('sendingOffs', cards)).toBe('S1 S2 S3 S4 S5 S6')
    })

    test('a sending-off for a second caution is S7', () => {
      expect(renderCodes('sendingOffs', TWO_CAUTIONS)).toBe('S7')
    })
  })
})

test('a substitution names both players', () => {
  const substitution = { ...REID, type: 'sub', playerInNumber: 14, playerInName: 'Novak' }
  expect(renderHomeRows('substitutions', [substitution])).toEqual(['11′ Off 7 Reid On 14 Novak'])
})

test('the shoot-out lists each kick with its order, kicker and tally', () => {
  expect(getColumnRows(renderReport(SHOOTOUT_MATCH), 'shootout', 'away')).toEqual([
    '2. Scored 10 Rui Silva 1–1',
    '4. Scored 6 Idris Bello 1–2',
    '6. Scored 8 Marc Lefèvre 2–3',
    '8. Missed 4 Felix Brandt 3–3',
    '10. Scored No. 2 4–4',
    '12. Missed 5–4',
  ])
})

test('the totals count goals, cautions, sendings-off, sin bins and substitutions', () => {
  expect(getElementText(renderReport(NORMAL_MATCH), 'totals')).toBe(
    'Totals Goals Cautions Sendings-off Sin bins Substitutions Riverside 3 2 0 1 2 Oakfield 1 2 1 0 2',
  )
})

describe('a match without a recorded score', () => {
  test('has no figure in its result', () => {
    expect(renderResultText(UNRECORDED_MATCH)).not.toMatch(/\d/)
  })

  test('has blank totals', () => {
    expect(getElementText(renderReport(UNRECORDED_MATCH), 'totals')).not.toMatch(/\d/)
  })

  test('does not claim that there were no cautions', () => {
    expect(getColumnRows(renderReport(UNRECORDED_MATCH), 'cautions', 'home')).toEqual([
      'Not recorded',
    ])
  })
})

describe('user text', () => {
  test('creates no element from any field', () => {
    const text = '</style></title><img src=x>'
    const squad = [{ side: 'home', number: 7, name: text }]
    const markup = renderReport({
      competition: text,
      venue: text,
      refereeName: text,
      assistantNames: [text],
      notes: text,
      presetSnapshot: buildPresetSnapshot({ homeName: text, awayName: text, squad }),
      abandonment: { periodIndex: 0, clockSec: 0, matchPhase: 'play', reason: text },
      events: [
        buildEvent({ playerName: text, isOwnGoal: true }),
        buildEvent({ type: 'yellow', playerName: text }),
        buildEvent({ type: 'sub', playerName: text, playerInName: text }),
      ],
      kicks: buildKicks('1').map((kick) => ({ ...kick, playerNumber: 7 })),
    })
    expect(markup).not.toContain('<img')
  })

  test('is escaped once', () => {
    expect(renderReport({ venue: `St Mary's & "Old" Park` })).toContain(
      '<bdi>St Mary&#39;s &amp; &quot;Old&quot; Park</bdi>',
    )
  })

  test('cannot end the CSS string of the page footer', () => {
    const presetSnapshot = buildPresetSnapshot({ homeName: 'The "A" team' })
    expect(renderReport({ presetSnapshot })).toContain('content: "The \\22 A\\22  team v Oakfield')
  })

  test('keeps the lines of the notes', () => {
    expect(renderReport({ notes: 'One\nTwo' })).toContain(
      '<p dir="auto">One</p><p dir="auto">Two</p>',
    )
  })
})

test('declares the language and direction of a right-to-left report', () => {
  const localization = { ...ENGLISH, language: 'ar', isRightToLeft: true }
  expect(createReportHtml(buildMatch(), localization)).toContain('<html lang="ar" dir="rtl">')
})

test('isolates the minute of an abandonment in an Arabic sentence', () => {
  const abandonment = { periodIndex: 0, clockSec: 2770, matchPhase: 'play', reason: '' }
  const arabic = createLocalization({ translations, language: 'ar' })

  expect(createReportHtml(buildMatch({ abandonment }), arabic)).toContain('\u206645+2′\u2069')
})
