import fs from 'node:fs'
import path from 'node:path'

const PREVIEW_PORT = 8099
const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  )
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(fs.existsSync)
  if (!executablePath) {
    throw new Error(`PATH has none of ${CHROMIUM_NAMES.join(', ')}, and CHROMIUM_PATH is not set`)
  }
  return executablePath
}

const launchOptions = { executablePath: findChromium(), args: ['--disable-quic'] }

/** Starts `npm run dev`, unless PREVIEW_URL names a preview that is already running. */
export const browserConfig = {
  outputDir: path.join(__dirname, '../../test-results', String(process.pid)),
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 1280, height: 1000 },
    actionTimeout: 15_000,
    timezoneId: 'Europe/London',
    launchOptions,
  },
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `npm run dev -- --port ${PREVIEW_PORT}`,
        cwd: path.join(__dirname, '../..'),
        port: PREVIEW_PORT,
        timeout: 180_000,
        env: { CI: '1', BROWSER: 'none', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' },
      },
}
