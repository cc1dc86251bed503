import {
  getCautions,
  getScoringSide,
  isSendingOff,
  resolveSecondCautions,
  sortEvents,
} from '../match'

const isOfficialCard = ({ recipientType }) => recipientType === 'official'
const isPlayerCard = (event) => !isOfficialCard(event)

/** Adds to each item the `score` after it. getSide returns the side that gains a goal, or null. */
function addRunningScores(items, getSide) {
  const score = { home: 0, away: 0 }
  return items.map((item) => {
    const side = getSide(item)
    if (side) score[side] += 1
    return { ...item, score: { ...score } }
  })
}

function addKickerNames(kicks, squad) {
  const namesByKey = new Map(squad.map(({ side, number, name }) => [`${side}:${number}`, name]))
  return kicks.map((kick) => ({
    ...kick,
    playerName: namesByKey.get(`${kick.side}:${kick.playerNumber}`),
  }))
}

/**
 * Returns the items of each section of the report, in match order. As in the totals, a second
 * caution is both a caution and a sending-off, and a sin bin may also be a caution.
 */
export function groupEvents({ events, kicks, presetSnapshot: preset }) {
  const resolvedEvents = resolveSecondCautions(events, preset)
  const filterByType = (type) => resolvedEvents.filter((event) => event.type === type)
  const secondCautionIds = new Set(filterByType('secondYellowRed').map(({ id }) => id))
  const cautions = sortEvents(getCautions(events, preset)).map((event) => ({
    ...event,
    isSecondCaution: secondCautionIds.has(event.id),
  }))
  const sendingOffs = resolvedEvents.filter(isSendingOff)

  return {
    goals: addRunningScores(filterByType('goal'), getScoringSide),
    cautions: cautions.filter(isPlayerCard),
    sendingOffs: sendingOffs.filter(isPlayerCard),
    sinBins: filterByType('sinBin').filter(isPlayerCard),
    officials: sortEvents([...cautions, ...sendingOffs].filter(isOfficialCard)),
    substitutions: filterByType('sub'),
    shootout: addRunningScores(addKickerNames(kicks, preset.squad), ({ side, scored }) =>
      scored ? side : null,
    ),
  }
}
