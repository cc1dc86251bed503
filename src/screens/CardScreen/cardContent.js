import { formatGoalMinute, getCompetitionName, getScorerName, getTeamName } from '../../components'
import {
  formatEventMinute,
  getScoringSide,
  mapSides,
  sortEvents,
  summarizeMatch,
} from '../../match'

const MAX_SCORER_ROWS = 4
const MAX_MINUTES_PER_ROW = 2
const FIGURE_COUNT = 3

/** Returns the goals in one group per scorer. A goal without a player is a group of its own. */
function groupByScorer(goals) {
  const groups = new Map()
  for (const goal of goals) {
    const player = goal.playerNumber ?? goal.playerName
    const key = player === null ? goal.id : `${goal.side}/${player}`
    groups.set(key, [...(groups.get(key) ?? []), goal])
  }
  return [...groups.values()]
}

function createScorerRow(goals, preset, t) {
  const minutes = goals.map((goal) => formatGoalMinute(goal, preset, t))
  const fitsRow = goals.length <= MAX_MINUTES_PER_ROW
  const name = getScorerName(goals[0], t)
  if (!fitsRow) return { name, detail: `×${goals.length}` }
  // Without the dot, "No. 9" and "15′" would read as one number.
  const separator = name && !goals[0].playerName ? '· ' : ''
  return { name, detail: separator + minutes.join(', ') }
}

function getScorerRows({ events, presetSnapshot }, side, t) {
  const goals = sortEvents(events).filter(
    (event) => event.type === 'goal' && !event.deleted && getScoringSide(event) === side,
  )
  const groups = groupByScorer(goals)
  const rows = groups.map((group) => createScorerRow(group, presetSnapshot, t))
  if (rows.length <= MAX_SCORER_ROWS) return rows
  const count = groups.slice(MAX_SCORER_ROWS - 1).flat().length
  return [
    ...rows.slice(0, MAX_SCORER_ROWS - 1),
    { name: null, detail: t('card.moreGoals', { count }) },
  ]
}

// The format stands in for the minutes played, which would reveal extra time and so a level score.
function getFigures({ workoutTotals, presetSnapshot: preset }, summary, { t, format }, unit) {
  const createFigure = (key, value) => ({ label: t(`card.figures.${key}`), value })
  const cardCount = summary.cautionCount + summary.sendingOffCount
  const hasDistance = workoutTotals?.distanceM > 0
  return [
    hasDistance && createFigure('distance', format.distance(workoutTotals.distanceM, unit)),
    hasDistance && createFigure('sprints', format.number(workoutTotals.sprints)),
    (summary.isScoreRecorded || cardCount > 0) &&
      createFigure(cardCount === 1 ? 'card' : 'cards', format.number(cardCount)),
    createFigure('format', `${preset.periods} × ${preset.periodMin}′`),
    createFigure('teamSize', format.number(preset.teamSize)),
  ]
    .filter(Boolean)
    .slice(0, FIGURE_COUNT)
}

function getResultNote({ abandonment, presetSnapshot }, shootout, hasScore, { t, format }) {
  if (abandonment) {
    if (!hasScore) return t('matchDetail.header.abandoned')
    const minute = formatEventMinute(abandonment, presetSnapshot)
    return t('matchDetail.events.abandonedAt', { minute })
  }
  if (!hasScore || !shootout) return null
  const score = format.score(shootout.homeScore, shootout.awayScore)
  return t('matchDetail.header.penalties', { score })
}

/** Returns every text on the card. Without `showsScore`, none of it depends on the result. */
export function getCardContent(match, localization, { showsScore, showsNames, distanceUnit }) {
  const { t, format } = localization
  const summary = summarizeMatch(match)
  const hasScore = showsScore && match.isScoreRecorded
  const hasScorers = hasScore && showsNames && match.homeScore + match.awayScore > 0
  return {
    competition: getCompetitionName(match, t),
    dateAndVenue: [format.date(match.startedAt), match.venue].filter(Boolean).join(' · '),
    teamNames: mapSides((side) => getTeamName(summary, side, t)),
    score: hasScore ? format.score(match.homeScore, match.awayScore) : null,
    resultNote: getResultNote(match, summary.shootout, hasScore, localization),
    scorerRows: hasScorers ? mapSides((side) => getScorerRows(match, side, t)) : null,
    figures: getFigures(match, summary, localization, distanceUnit),
  }
}
