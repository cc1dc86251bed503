export const SIDES = ['home', 'away']

/** The types that are stored. `secondYellowRed` is always derived from them. */
export const EVENT_TYPES = ['goal', 'yellow', 'red', 'sinBin', 'sub']

export const RECIPIENT_TYPES = ['player', 'substitute', 'official']

export const MATCH_PHASES = ['play', 'break', 'shootout', 'fullTime']

/** Cautionable offences of Law 12. */
export const CAUTION_OFFENCES = [
  'unsportingBehaviour',
  'dissent',
  'persistentOffences',
  'delayingRestart',
  'failingToRespectDistance',
  'enteringWithoutPermission',
  'leavingWithoutPermission',
]

/** Sending-off offences of Law 12, except the second caution, which is derived. */
export const SENDING_OFF_OFFENCES = [
  'seriousFoulPlay',
  'violentConduct',
  'bitingOrSpitting',
  'denyingGoalByHandball',
  'denyingGoalByFoul',
  'offensiveLanguage',
]

export const MS_PER_SECOND = 1000
export const SECONDS_PER_MINUTE = 60
