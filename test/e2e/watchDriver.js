/**
 * Returns functions that operate the watch in the preview, in any language. They take a testID
 * without its `watch-` prefix. `preview` is the result of openPreview, to which a test may add its
 * own `tapElement(locator)`.
 */
export function createWatchDriver(preview) {
  const { tapElement = (locator) => locator.click() } = preview
  const get = (id) => preview.watch.getByTestId(`watch-${id}`)

  async function tap(...ids) {
    for (const id of ids) await tapElement(get(id))
  }

  const hold = (id) => preview.longPress(get(id))

  return {
    get,
    tap,
    hold,

    /** Records an event from the running screen, with numbers that the player picker lists. */
    recordEvent: (side, type, ...playerNumbers) =>
      tap(
        `team-${side}`,
        `event-type-${type}`,
        ...playerNumbers.map((number) => `player-${number}`),
      ),

    async endPeriod() {
      await tap('open-controls')
      await hold('end-period')
    },

    /** `pattern` lists the kicks in order, as in '11 10' (1 = scored). */
    recordKicks: (pattern) =>
      tap(
        ...[...pattern.replaceAll(' ', '')].map((result) =>
          result === '1' ? 'kick-scored' : 'kick-missed',
        ),
      ),

    /** Each entry is a signed detent count; positive is up. */
    turnCrown: (...detentCounts) =>
      preview.evaluateEnvironment(
        ({ watch }, counts) => counts.forEach((count) => watch.crown.rotate(count)),
        detentCounts,
      ),
  }
}
