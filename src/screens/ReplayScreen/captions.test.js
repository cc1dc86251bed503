import { buildEvent, buildPreset } from '../../../test/matchBuilders'
import { createLocalization } from '../../i18n/createLocalization'
import { translations } from '../../i18n/translations'
import { describeGoal } from './captions'

const { t } = createLocalization({ translations, language: 'en' })

test('separates a shirt number from the minute', () => {
  const goal = buildEvent({ playerNumber: 9, playerName: null, clockSec: 840 })
  expect(describeGoal(goal, buildPreset(), t)).toBe('No. 9 · 15′')
})

test('keeps an added-time minute in order after an Arabic name', () => {
  const arabic = createLocalization({ translations, language: 'ar' })
  const goal = buildEvent({ playerName: 'سامي', clockSec: 2790 })
  expect(describeGoal(goal, buildPreset(), arabic.t)).toBe('سامي \u206645+2′\u2069')
})
