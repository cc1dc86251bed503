/** Patterns by kind, as `[onMs, offMs, onMs, ...]`. No two kinds share a pattern. */
export const VIBRATION_PATTERNS = {
  periodEnd: [900, 250, 900, 250, 900],
  addedTimeEnd: [1400, 250, 1400],
  periodWarning: [450, 200, 450],
  addedTimeWarning: [250, 150, 250, 150, 250],
  breakEnd: [700, 200, 200, 200, 700],
  sinBinEnd: [150, 120, 150, 120, 700],
  pauseReminder: [120, 400, 120],
  secondCaution: [120, 80, 120, 80, 120, 80, 120, 80, 120],

  confirmation: [40],
  refusal: [50, 50, 50, 50, 50],
  pause: [300, 100, 80],
  resume: [80, 100, 300],

  crownToggle: [80],
  crownUndo: [250, 80, 60, 80, 60],
  crownHome: [180],
  crownAway: [180, 140, 180],
  crownCancel: [650],
}
