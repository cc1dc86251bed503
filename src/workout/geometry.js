export function getMagnitude({ x, y }) {
  return Math.hypot(x, y)
}

export function getDistance(a, b) {
  return Math.hypot(a.x - b.x, a.y - b.y)
}

/** Rotates counterclockwise about the origin. */
export function rotatePoint({ x, y }, angleRad) {
  const cos = Math.cos(angleRad)
  const sin = Math.sin(angleRad)
  return { x: x * cos - y * sin, y: x * sin + y * cos }
}
