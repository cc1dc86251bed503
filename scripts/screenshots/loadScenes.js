import fs from 'node:fs'
import path from 'node:path'

const SCENES_DIRECTORY = path.join(__dirname, 'scenes')

/**
 * Returns the scenes that the files in scenes/ export as `scenes`. A scene is one state of one screen:
 *
 * - `name`: unique; the file name of its pictures.
 * - `device`: 'phone' or 'watch'.
 * - `setup`: the argument of the preview's reset, or a function from the language to it.
 * - `run(preview)`: reaches the state, in any language. See test/e2e/preview.js.
 * - `showNotice(preview)`, optional: shows the scene's notice again, in the current language.
 */
export function loadScenes() {
  return fs
    .readdirSync(SCENES_DIRECTORY)
    .flatMap((fileName) => require(path.join(SCENES_DIRECTORY, fileName)).scenes ?? [])
}

export async function showScene(preview, { setup, run }, language) {
  await preview.reset(typeof setup === 'function' ? setup(language) : setup)
  await run?.(preview)
}
