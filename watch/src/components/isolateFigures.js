const LEFT_TO_RIGHT_ISOLATE = '\u2066'
const POP_DIRECTIONAL_ISOLATE = '\u2069'
/** A signed clock (+1:20), a shirt number (#7) or a minute (45+2′). */
const FIGURE_PATTERN = /[+−#]\d[\d:]*′?|\d+(?:\+\d+)?′/g

/** Keeps each figure in its order within right-to-left text, where 45+2′ would show as ′2+45. */
export function isolateFigures(text) {
  return text.replace(FIGURE_PATTERN, `${LEFT_TO_RIGHT_ISOLATE}$&${POP_DIRECTIONAL_ISOLATE}`)
}
