/**
 * Returns functions that operate the watch in the preview, in any language. They take a testID
 * without its `watch-` prefix. `preview` is the result of openPreview, to which a test may add its
 * own `tapElement(locator)`.
 */
export function createWatchDriver(preview) {
  const { tapElement = (locator) => locator.click() } = preview
  const getById = (id) => preview.watch.getByTestId(`watch-${id}`)

  async function tapById(...ids) {
    for (const id of ids) await tapElement(getById(id))
  }

  const holdById = (id) => preview.longPress(getById(id))

  return {
    getById,
    tapById,
    holdById,

    /** Records an event from the running screen, with numbers that the player picker lists. */
    recordEvent: (side, type, ...playerNumbers) =>
      tapById(
        `team-${side}`,
        `event-type-${type}`,
        ...playerNumbers.map((number) => `player-${number}`),
      ),

    async endPeriod() {
      await tapById('open-controls')
      await holdById('end-period')
    },

    /** `pattern` lists the kicks in order, as in '11 10' (1 = scored). */
    recordKicks: (pattern) =>
      tapById(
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
