/** The misconduct codes of England's Football Association, for players and substitutes. */
export const OFFENCE_CODES = {
  unsportingBehaviour: 'C1',
  dissent: 'C2',
  persistentOffences: 'C3',
  delayingRestart: 'C4',
  failingToRespectDistance: 'C5',
  enteringWithoutPermission: 'C6',
  leavingWithoutPermission: 'C7',
  seriousFoulPlay: 'S1',
  violentConduct: 'S2',
  bitingOrSpitting: 'S3',
  denyingGoalByHandball: 'S4',
  denyingGoalByFoul: 'S5',
  offensiveLanguage: 'S6',
}

export const SECOND_CAUTION_CODE = 'S7'
