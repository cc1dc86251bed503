import * as fc from 'fast-check'

import { parseSquadText } from './parseSquadText'

const ANA_AND_SAM = [
  { number: 1, name: 'Ana Costa' },
  { number: 7, name: 'Sam Reid' },
]

function getErrors(text) {
  return parseSquadText(text).errors.map(({ lineNumber, code }) => [lineNumber, code])
}

describe('a list', () => {
  test.each([
    ['the number first', '1 Ana Costa\n7 Sam Reid'],
    ['the number last', 'Ana Costa 1\nSam Reid - 7'],
    ['mixed orders', 'Ana Costa (1)\n7 Sam Reid'],
    ['list punctuation', '1. Ana Costa\n7) Sam Reid'],
    ['no space after the number', '1.Ana Costa\n7Sam Reid'],
    ['number prefixes', 'No. 1 Ana Costa\nSam Reid Nº7'],
    ['bullets', '• 1 Ana Costa\n- #7: Sam Reid'],
    ['chat markup', '*1* Ana Costa\n_7 Sam Reid_'],
    ['emoji', '🧤 1️⃣ Ana Costa\n7 Sam Reid ⚽👍🏽'],
    ['a chat timestamp', '[09/01/2027, 10:15] Coach: 1 Ana Costa\n7 Sam Reid'],
    ['roles in brackets', '1 Ana Costa (GK)\nSam Reid (c) 7'],
    ['roles after a separator', '1 Ana Costa - Goalkeeper\n7 Sam Reid, captain'],
    ['position codes', 'GK 1 Ana Costa\n7 Sam Reid CM'],
    ['space-aligned columns', '1   Ana Costa   Goalkeeper\n7   Sam Reid    Forward'],
    ['role labels', 'Keeper: 1 Ana Costa\nSubs: 7 Sam Reid'],
    ['dates of birth', '1 Ana Costa 03/04/2011\n7 Sam Reid (2012)'],
    ['phone numbers', '1 Ana Costa 07700 900123\n7 Sam Reid +447700900456'],
    ['Arabic-Indic digits', '١ Ana Costa\n۷ Sam Reid'],
    ['full-width digits', '１　Ana Costa\n７番 Sam Reid'],
    ['non-breaking spaces', '1\u00a0Ana\u00a0Costa\n7\u202fSam Reid'],
    ['direction marks', '\u200f1 \u202aAna Costa\u202c\n\u200e7 Sam Reid'],
    ['carriage returns', '1 Ana Costa\r7 Sam Reid\r'],
    ['several players on a line', '1 Ana Costa, 7 Sam Reid'],
    ['an Android chat timestamp', '09/01/2027, 10:15 - Coach: 1 Ana Costa\n7 Sam Reid'],
    ['roles after the name', '1 Ana Costa gk\n7 Sam Reid Defender'],
    ['position letters', '1 Ana Costa (G)\n7 Sam Reid (D/M)'],
    ['two-word positions', '1 Ana Costa - Centre Mid\n7 Sam Reid (left wing)'],
    ['dotted leaders', 'Ana Costa ..... 1\nSam Reid ..... 7'],
    ['a final full stop', '1 Ana Costa,\n7 Sam Reid.'],
    ['no space before the number', 'Ana Costa1\nSam Reid7'],
    ['a note after the number', 'Ana Costa 1 (late)\nSam Reid 7'],
    ['written dates of birth', '1 Ana Costa 3 Apr 2011\n7 Sam Reid 12 May 2011'],
    ['a count before each number', '1. 1 Ana Costa\n2. 7 Sam Reid'],
    ['a count and marked numbers', '1. Ana Costa #1\n2. Sam Reid #7'],
  ])('is read with %s', (_, text) => {
    expect(parseSquadText(text)).toMatchObject({ players: ANA_AND_SAM, errors: [] })
  })

  test.each([
    'Şükrü O’Neil-Żak',
    '山田 太郎',
    'محمد صلاح',
    'Reid, Sam',
    'Sam C',
    'Sam Reid Jr.',
    'Sam "Sammy" Reid',
    'Sam (Sammy) Reid',
    'Cam',
    'CAM ST JOHN',
    'Jan',
    'Sunday Okoro',
    'Field',
    'A. Day',
    'Jan v Dijk',
  ])('keeps the name %s', (name) => {
    expect(parseSquadText(`7 ${name}`).players).toEqual([{ number: 7, name }])
  })

  test.each(['Max de la Cruz', 'Kim min jae', 'Sam Reid (will be late)'])(
    'does not take the name %s for a sentence',
    (name) => {
      expect(parseSquadText(`1 Ana Costa\n7 ${name}`).players[1]).toEqual({ number: 7, name })
    },
  )

  test('reads long names in a list that is all lower case', () => {
    expect(parseSquadText('1 ana maria costa\n7 sam reid').players).toHaveLength(2)
  })

  test('reads "Field 7" as a player inside a list of surnames', () => {
    expect(parseSquadText('Costa 1\nField 7').players[1]).toEqual({ number: 7, name: 'Field' })
  })

  test('reads any name after a marked number', () => {
    expect(parseSquadText('#7 Sam League').players).toEqual([{ number: 7, name: 'Sam League' }])
  })

  test.each(['1. Ana 7. Sam 9. Kim', '1 Ana / 7 Sam / 9 Kim', 'Subs: 1 Ana, 7 Sam and 9 Kim'])(
    'reads three players from the line %s',
    (text) => {
      expect(parseSquadText(text).players.map(({ name }) => name)).toEqual(['Ana', 'Sam', 'Kim'])
    },
  )
})

describe('a table', () => {
  test.each([
    ['tabs', '1\tAna Costa\r\n7\tSam Reid\r\n'],
    ['a byte order mark and empty rows', '\ufeffNr;Name\n01;Ana Costa\n;\n07;Sam Reid'],
    ['a sep= line', 'sep=;\nName;No.\nAna Costa;1\nSam Reid;7'],
    ['Markdown rules', '| # | Name |\n|---|---|\n| 1 | Ana Costa |\n| 7 | Sam Reid |'],
    ['decimal numbers', '1.0,Ana Costa\n7.00,Sam Reid'],
    ['two name columns', 'Last name,First name,Shirt\nCosta,Ana,1\nReid,Sam,7'],
    ['two name columns and no header', '1,Ana,Costa\n7,Sam,Reid'],
    ['extra columns', 'Age,Player,Shirt size,Squad No\n14,Ana Costa,10,1\n15,Sam Reid,12,7'],
    ['extra columns and no header', '1,GK,Ana Costa,2011-04-03\n7,MF,Sam Reid,2012-01-09'],
    ['a yes-or-no column and no header', '1,Ana,Costa,Yes\n7,Sam Reid,No'],
    ['a club column and no header', '1,Ana Costa,Riverside\n7,Sam Reid,Riverside'],
    ['a leading club column and no header', 'Riverside,1,Ana Costa\nRiverside,7,Sam Reid'],
    ['a position letter column and no header', '1,G,Ana Costa\n7,M,Sam Reid'],
    ['an unknown name label', 'Team,Who,No\nRiverside,Ana Costa,1\nRiverside,Sam Reid,7'],
    ['a row index and a shirt column', 'No,Name,Shirt\n1,Ana Costa,1\n2,Sam Reid,7'],
    ['a row index and a number column', '#,Number,Name\n1,1,Ana Costa\n2,7,Sam Reid'],
    ['an unlabelled row index', ',number,name\n0,1,Ana Costa\n1,7,Sam Reid'],
    ['a row index and no header', '1\t1\tAna Costa\n2\t7\tSam Reid'],
    ['a line break in a cell', 'No,Name,Notes\n1,Ana Costa,"Late,\n10 min"\n7,Sam Reid,'],
    ['a repeated header', 'No,Name\n1,Ana Costa\nName,No\nSam Reid,7'],
    ['a heading between rows', 'No,Name\n1,Ana Costa\nSubs:,\n7,Sam Reid'],
    ['match details above the header', 'Home,2\nNo,Name\n1,Ana Costa\n7,Sam Reid'],
  ])('is read with %s', (_, text) => {
    expect(parseSquadText(text)).toMatchObject({ players: ANA_AND_SAM, errors: [] })
  })

  test.each([
    'Edad,Nombre,Apellidos,Dorsal',
    'Idade,Nome,Sobrenome,Nº da camisa',
    'Âge,Prénom,Nom,N°',
    'Alter,Vorname,Name,Rückennummer',
    'Età,Nome,Cognome,Numero di maglia',
    'Leeftijd,Voornaam,Achternaam,Rugnummer',
    'Wiek,Imię,Nazwisko,Numer',
    'Ålder,Förnamn,Efternamn,Tröjnummer',
    'YAŞ,ADI,SOYADI,FORMA NO',
    'Umur,Nama depan,Nama belakang,No. punggung',
    '年齢,姓,名,背番号',
    '나이,성,이름,등번호',
    '年龄,姓,名,号码',
    'العمر،الاسم الأول،اسم العائلة،رقم القميص',
  ])('is read under the header %s', (header) => {
    expect(parseSquadText(`${header}\n14,Ana,Costa,1\n15,Sam,Reid,7`).players).toEqual(ANA_AND_SAM)
  })

  test('keeps a comma in a quoted name', () => {
    expect(parseSquadText('7, "Reid, Sam"').players).toEqual([{ number: 7, name: 'Reid, Sam' }])
  })
})

describe('a heading', () => {
  test.each([
    'Riverside U15',
    'Riverside Under 15',
    'Schalke 04',
    '1. FC Köln',
    '1st XI',
    '11-a-side',
    'Round 3',
    'Season 2026/27',
    'Saturday 9 January',
    '9 January',
    '9 Jan',
    '9. Januar 2027',
    '9 de marzo de 2027',
    '09/01/2027',
    '2027年1月9日',
    '10:30 kick-off',
    'Venue: 12 Mill Lane',
    'Starting 11:',
    '4-4-2',
    'Field 3',
    'JO15-2',
    '14 players today',
    '7 pm at Mill Lane',
    '7 January v Oakfield',
    '12 Station Road',
  ])('%s is skipped above the first player', (text) => {
    expect(parseSquadText(`${text}\n1 Ana Costa\n7 Sam Reid`)).toEqual({
      players: ANA_AND_SAM,
      errors: [],
      skippedLines: [{ lineNumber: 1, text }],
    })
  })

  test.each(['Subs:', '*Subs:*', '3 subs:', '-----'])('%s is skipped between players', (text) => {
    expect(parseSquadText(`1 Ana Costa\n\n${text}\n7 Sam Reid`).skippedLines).toEqual([
      { lineNumber: 3, text },
    ])
  })
})

describe('an error', () => {
  test.each([
    ['missingNumber', 'Kim Berg'],
    ['missingName', '9'],
    ['notAPlayer', 'See you at 10'],
    ['notAPlayer', 'Wir spielen auf Platz 2'],
    ['notAPlayer', 'Field 3'],
    ['invalidNumber', '100 Kim Berg'],
    ['invalidNumber', '0 Kim Berg'],
    ['duplicateNumber', '1 Kim Berg'],
    ['severalNumbers', '9 Kim Berg (14)'],
    ['severalNumbers', '9,Kim Berg,14'],
    ['severalNumbers', '9.5 Kim Berg'],
    ['struckThrough', '~9 Kim Berg~'],
    ['unclosedQuote', '9,"Berg, Kim'],
    ['unreadableName', '9 J\ufffdrg Berg'],
    ['nameTooLong', `9 ${'a'.repeat(61)}`],
    ['lineTooLong', 'a'.repeat(2001)],
  ])('%s names its line and leaves the other players (case %#)', (code, text) => {
    expect(parseSquadText(`1 Ana Costa\n${text}\n7 Sam Reid`)).toMatchObject({
      players: ANA_AND_SAM,
      errors: [{ lineNumber: 2, code, text }],
    })
  })

  test.each([
    ['unknownNumberColumn', 'Name,Age\nSam Reid,14'],
    ['severalNumbers', 'No,Name,No,Name\n1,Ana Costa,7,Sam Reid'],
    ['invalidNumber', 'No,Name\n7.5,Sam Reid'],
    ['missingNumber', 'No,Name,Position\nTBC,Sam Reid,GK'],
    ['extraCells', 'No,Name\n7,Reid, Sam'],
  ])('%s is reported for a table row', (code, text) => {
    expect(getErrors(text)).toEqual([[2, code]])
  })

  test('is reported instead of the row index when the shirt cell is empty', () => {
    expect(getErrors('#,Name,Shirt\n1,Ana Costa,1\n2,Sam Reid,')).toEqual([[3, 'missingNumber']])
  })

  test('is reported for a sentence below names that are title words', () => {
    expect(getErrors('7 Field\nSee you at 10')).toEqual([[2, 'notAPlayer']])
  })

  test('counts the lines inside a quoted cell', () => {
    expect(getErrors('No,Name,Notes\n1,Ana,"a\nb"\n1,Sam,')).toEqual([[4, 'duplicateNumber']])
  })

  test('refuses a binary file', () => {
    expect(getErrors('PK\u0003\u0004\0\0')).toEqual([[null, 'notText']])
  })
})

describe('limits', () => {
  test('accepts 99 players and refuses the 100th', () => {
    const text = Array.from({ length: 100 }, (_, index) => `${index + 1} Sam`).join('\n')
    expect(getErrors(text)).toEqual([[100, 'invalidNumber']])
  })

  test('accepts exactly 100 KB', () => {
    expect(getErrors('7 Sam'.padEnd(102400, '\n'))).toEqual([])
  })

  test('measures the text in UTF-8 bytes', () => {
    expect(getErrors('山'.repeat(34134))).toEqual([[null, 'textTooLong']])
  })
})

describe('any text', () => {
  const fragment = fc.constantFrom(...'0179 ,;|\t\n.:#()-*_"', 'Sam', 'No', 'Name', 'GK', '山', '٧')
  const anyText = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fragment, maxLength: 200, size: 'max' }),
  )

  test('gives only players with a number from 1 to 99 and a name', () => {
    const isValid = ({ number, name }) =>
      Number.isInteger(number) && number >= 1 && number <= 99 && /^\S(.*\S)?$/s.test(name)
    fc.assert(
      fc.property(anyText, (text) => {
        expect(parseSquadText(text).players.filter((player) => !isValid(player))).toEqual([])
      }),
      { seed: 1, numRuns: 500 },
    )
  })

  test('terminates when a pattern is repeated up to the size limit', () => {
    const pattern = fc.string({ unit: fragment, minLength: 1, maxLength: 4 })
    fc.assert(
      fc.property(pattern, (unit) => {
        const line = `${unit.repeat(2000).slice(0, 1999)}\n`
        expect(parseSquadText(line.repeat(17)).players.length).toBeLessThanOrEqual(99)
      }),
      { seed: 1, numRuns: 15 },
    )
  })
})
