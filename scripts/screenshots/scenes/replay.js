import { createReplayScript, createTimeline } from '../../../src/replay'
import { HIGH_SCORING_MATCH } from '../../../test/highScoringMatch'
import {
  ABANDONED_MATCH,
  GOALLESS_MATCH,
  NORMAL_MATCH,
  SHOOTOUT_MATCH,
  UNRECORDED_MATCH,
} from '../../../test/reportMatches'
import { expireSubscription } from '../phoneSteps'

const SLIDER_THUMB_SIZE = 20

const openReplay = ({ phone }) => phone.getByTestId('open-replay').click()
const pauseReplay = ({ tapPhone, t }) => tapPhone(t('replay.pause'))
const goBack = ({ tapPhone, t }) => tapPhone(t('common.actions.back'))
const skip25Hours = ({ skipSeconds }) => skipSeconds(25 * 3600)

function fillDisk({ evaluateEnvironment }) {
  return evaluateEnvironment(({ phone }) => {
    phone.files.faults.isDiskFull = true
  })
}

function deleteReplayFile({ evaluateEnvironment }) {
  return evaluateEnvironment(({ phone }) => phone.files.deleteFile('replays/match-1.json'))
}

function createScene(name, match, ...steps) {
  return {
    name: `replay-${name}`,
    device: 'phone',
    setup: { matches: [match] },
    async run(preview) {
      await preview.phone.getByTestId(`match-${match.id}`).click()
      for (const runStep of steps) await runStep(preview)
    },
  }
}

/** Pauses at the time that getTimeMs returns for the timeline's scenes; by default at the end. */
function createPausedScene(name, match, getTimeMs = (scenes) => scenes.at(-1).endMs) {
  const { scenes, durationMs } = createTimeline(createReplayScript(match))
  return createScene(name, match, openReplay, pauseReplay, async ({ phone }) => {
    const scrubber = phone.getByTestId('replay-scrubber')
    const { width, height } = await scrubber.boundingBox()
    const x = SLIDER_THUMB_SIZE / 2 + ((width - SLIDER_THUMB_SIZE) * getTimeMs(scenes)) / durationMs
    await scrubber.click({ position: { x: Math.ceil(x), y: height / 2 } })
  })
}

function findOutcome(kind, index) {
  return (scenes) => scenes.filter((scene) => scene.kind === kind)[index].outcomeMs + 500
}

export const scenes = [
  createPausedScene('play', NORMAL_MATCH, (scenes) => scenes[1].endMs - 300),
  createPausedScene('goal', NORMAL_MATCH, findOutcome('goal', 0)),
  createPausedScene('penalty', NORMAL_MATCH, findOutcome('goal', 1)),
  createPausedScene('result', NORMAL_MATCH),
  createPausedScene('kick', SHOOTOUT_MATCH, findOutcome('kick', 6)),
  createPausedScene('shootout-result', SHOOTOUT_MATCH),
  createPausedScene('goalless', GOALLESS_MATCH),
  createPausedScene('abandoned', ABANDONED_MATCH),
  createPausedScene('unrecorded', UNRECORDED_MATCH),
  createPausedScene('longest', HIGH_SCORING_MATCH),
  createScene('expired', NORMAL_MATCH, openReplay, pauseReplay, goBack, skip25Hours, openReplay),
  createScene(
    'unreadable',
    NORMAL_MATCH,
    openReplay,
    pauseReplay,
    goBack,
    deleteReplayFile,
    openReplay,
  ),
  createScene('failed', NORMAL_MATCH, fillDisk, openReplay),
  createScene('locked', NORMAL_MATCH, openReplay, pauseReplay, expireSubscription),
]
