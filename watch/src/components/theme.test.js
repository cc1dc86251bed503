import Color from 'color'

import { COLORS, TONES } from './theme'

const MIN_CONTRAST = 4.5

test.each(Object.keys(TONES))('text on the %s tone has enough contrast', (tone) => {
  const { foreground, background } = TONES[tone]
  expect(Color(foreground).contrast(Color(background))).toBeGreaterThanOrEqual(MIN_CONTRAST)
})

test.each(['secondaryText', 'dimText', 'danger', 'addedTime', 'paused', 'running'])(
  '%s text has enough contrast on a surface',
  (name) => {
    expect(Color(COLORS[name]).contrast(Color(COLORS.surface))).toBeGreaterThanOrEqual(MIN_CONTRAST)
  },
)
