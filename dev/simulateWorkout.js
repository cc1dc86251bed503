const METRES_PER_DEGREE = 111_195
const PITCH = { lat: 52.2, lon: -1.4, rotationRad: 0.5 }
const CHANGING_ROOM = { x: -15, y: -62 }
const RESTING_BPM = 92
const MAX_ACCELERATION_MPS2 = 2.2

/** `share` is the probability of choosing the gait; `minRangeM` is the shortest run made in it. */
const GAITS = [
  { share: 0.17, speedMps: 0, minRangeM: 0, maxDurationSec: 9 },
  { share: 0.39, speedMps: 1.3, minRangeM: 0, maxDurationSec: 13 },
  { share: 0.28, speedMps: 2.9, minRangeM: 10, maxDurationSec: 11 },
  { share: 0.115, speedMps: 4.5, minRangeM: 18, maxDurationSec: 9 },
  { share: 0.045, speedMps: 6.6, minRangeM: 28, maxDurationSec: 7 },
]

/** Returns a Lehmer generator of values in [0, 1). */
function createRandom(seed) {
  const MODULUS = 2 ** 31 - 1
  let state = ((Math.abs(Math.trunc(seed)) % 1e9) * 7919 + 104_729) % MODULUS
  return () => {
    state = (state * 48_271) % MODULUS
    return state / MODULUS
  }
}

/** Returns a bell-shaped value in (-1, 1). */
function getDeviation(random) {
  return ((random() + random() + random()) * 2) / 3 - 1
}

function chooseGait(random) {
  let remainder = random()
  return GAITS.find(({ share }) => (remainder -= share) < 0) ?? GAITS[0]
}

/** Returns the next movement: towards a point near the referee's diagonal, in pitch metres. */
function chooseMovement(position, t, random) {
  const gait = chooseGait(random)
  let target
  do {
    const x = (random() * 2 - 1) * 45
    const y = x * 0.3 + getDeviation(random) * 42
    target = { x, y: Math.max(-25, Math.min(25, y)) }
  } while (Math.hypot(target.x - position.x, target.y - position.y) < gait.minRangeM)
  return {
    target,
    speedMps: gait.speedMps * (1 + 0.18 * getDeviation(random)),
    endSec: t + gait.maxDurationSec * (0.5 + random() / 2),
  }
}

function getBreakMovement({ startSec, endSec }, t) {
  const isReturning = endSec - t < Math.min(60, (endSec - startSec) / 2)
  return { target: isReturning ? { x: 0, y: -6 } : CHANGING_ROOM, speedMps: 1.2, endSec: t }
}

function steerVelocity(velocity, position, { target, speedMps }) {
  const rangeM = Math.hypot(target.x - position.x, target.y - position.y)
  const scale = rangeM === 0 ? 0 : Math.min(speedMps, rangeM / 2) / rangeM
  const changeX = (target.x - position.x) * scale - velocity.x
  const changeY = (target.y - position.y) * scale - velocity.y
  const limit = Math.min(1, MAX_ACCELERATION_MPS2 / Math.hypot(changeX, changeY))
  return { x: velocity.x + changeX * limit, y: velocity.y + changeY * limit }
}

function getCoordinates({ x, y }) {
  const eastM = x * Math.cos(PITCH.rotationRad) - y * Math.sin(PITCH.rotationRad)
  const northM = x * Math.sin(PITCH.rotationRad) + y * Math.cos(PITCH.rotationRad)
  return {
    lat: PITCH.lat + northM / METRES_PER_DEGREE,
    lon: PITCH.lon + eastM / (METRES_PER_DEGREE * Math.cos((PITCH.lat * Math.PI) / 180)),
  }
}

/**
 * Returns `{ hrSamples, track }` at 1 Hz for a referee on a full-size pitch. During each of
 * `breaks` ({ startSec, endSec }) the referee walks to the changing room and rests.
 */
export function simulateWorkout({ durationSec, seed = 1, breaks = [] }) {
  const random = createRandom(seed)
  const hrSamples = []
  const track = []
  let position = { x: -4, y: -8 }
  let velocity = { x: 0, y: 0 }
  let movement = { endSec: 0 }
  let effortMps = 0.8
  let bpm = 112

  for (let t = 0; t <= durationSec; t += 1) {
    const activeBreak = breaks.find(({ startSec, endSec }) => t >= startSec && t < endSec)
    if (activeBreak) movement = getBreakMovement(activeBreak, t)
    else if (t >= movement.endSec) movement = chooseMovement(position, t, random)

    const previousVelocity = velocity
    velocity = steerVelocity(velocity, position, movement)
    position = {
      x: position.x + (previousVelocity.x + velocity.x) / 2,
      y: position.y + (previousVelocity.y + velocity.y) / 2,
    }
    const speed = Math.hypot(velocity.x, velocity.y)
    effortMps += (speed - effortMps) / 45
    const targetBpm = RESTING_BPM + 104 * (1 - Math.exp(-effortMps / 2))
    bpm += (targetBpm - bpm) / 12

    hrSamples.push({ t, bpm: Math.round(bpm + 2 * getDeviation(random)) })
    track.push({ t, ...getCoordinates(position), speed, accuracy: 3 + Math.round(random() * 3) })
  }
  return { hrSamples, track }
}
