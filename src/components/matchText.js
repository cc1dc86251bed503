import { formatEventMinute } from '../match'

/** `teams` is a match summary or a preset. A Quick match has no team names. */
export function getTeamName(teams, side, t) {
  return teams[`${side}Name`] || t(`common.sides.${side}`)
}

/** Returns "Riverside v Oakfield" for a match summary or a preset. */
export function getFixtureName(teams, t) {
  return t('matches.fixture', {
    home: getTeamName(teams, 'home', t),
    away: getTeamName(teams, 'away', t),
  })
}

/** `match` is a match or its summary. */
export function getCompetitionName(match, t) {
  return match.competition || t('matches.quickMatch')
}

/** Returns the minute of an event in play, or else the short name of its phase. */
export function formatEventTime(event, preset, t) {
  return event.matchPhase === 'play'
    ? formatEventMinute(event, preset)
    : t(`matchDetail.events.phases.${event.matchPhase}`)
}

/**
 * Joins the texts that are not empty or false. In a right-to-left layout, the right-to-left marks
 * keep two Latin names from merging into one left-to-right run.
 */
export function joinDetails(texts, isRightToLeft) {
  return texts.filter(Boolean).join(isRightToLeft ? '\u200f · \u200f' : ' · ')
}
