import { createLocalization } from '../../../src/i18n'
import { buildPresetSnapshot } from '../../../test/matchBuilders'
import { translations } from '../translations'
import { describeTeams } from './teamNames'

const { t } = createLocalization({ translations, language: 'en' })

function describeNames(homeName, awayName) {
  return describeTeams(buildPresetSnapshot({ homeName, awayName }), t)
}

test.each([
  ['the first three letters', 'Riverside', 'St. Mary', 'RIV', 'STM'],
  ['initials when the first letters are equal', 'Manchester United', 'Manchester City', 'MU', 'MC'],
  ['the sides when the initials are equal too', 'Rovers Blue', 'Rovers Black', 'HOME', 'AWAY'],
  ['the side of an unnamed team', '', 'Oakfield', 'HOME', 'OAK'],
  ['two East Asian characters', '浦和レッズ', '鹿島', '浦和', '鹿島'],
])('takes as codes %s', (_description, homeName, awayName, homeCode, awayCode) => {
  const { home, away } = describeNames(homeName, awayName)
  expect([home.code, away.code]).toEqual([homeCode, awayCode])
})

test('names an unnamed team after its side', () => {
  expect(describeNames(' ', '').home.name).toBe('Home')
})

test('shortens a name of more than 12 characters', () => {
  expect(describeNames('Wolverhampton Wanderers', '').home.shortName).toBe('Wolverhampt…')
})
