import { HIGH_SCORING_MATCH } from '../../../test/highScoringMatch'
import {
  ABANDONED_MATCH,
  NORMAL_MATCH,
  SHOOTOUT_MATCH,
  UNRECORDED_MATCH,
} from '../../../test/reportMatches'
import { expireSubscription, tapTestId } from '../phoneSteps'

const LONGEST_MATCH = {
  ...HIGH_SCORING_MATCH,
  abandonment: { periodIndex: 1, clockSec: 2640, matchPhase: 'play', reason: '' },
}

const showNames = tapTestId('card-names-switch')
const addWorkout = (match) => ({ ...match, workout: {} })

function failCapture({ evaluateEnvironment }) {
  return evaluateEnvironment(({ phone }) => {
    phone.viewCapture.isFailing = true
  })
}

function createScene(name, match, ...steps) {
  return {
    name: `card-${name}`,
    device: 'phone',
    setup: { matches: [match] },
    async run(preview) {
      await preview.phone.getByTestId(`match-${match.id}`).click()
      await preview.phone.getByTestId('open-card').click()
      await preview.phone.getByTestId('share-card').waitFor()
      for (const runStep of steps) await runStep(preview)
    },
  }
}

export const scenes = [
  createScene('heatmap', addWorkout(NORMAL_MATCH)),
  createScene('score-hidden', addWorkout(SHOOTOUT_MATCH), tapTestId('card-score-switch')),
  createScene('shootout', SHOOTOUT_MATCH, showNames),
  createScene('abandoned', ABANDONED_MATCH),
  createScene('unrecorded', UNRECORDED_MATCH),
  createScene('longest', addWorkout(LONGEST_MATCH), showNames),
  createScene('failed', NORMAL_MATCH, failCapture, tapTestId('share-card')),
  createScene('locked', NORMAL_MATCH, expireSubscription),
]
