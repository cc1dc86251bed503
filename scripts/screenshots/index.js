// Usage: npm run screenshots -- [--only PREFIX] [--languages en,de] [--font-scale 2] [--quick]
const { spawnSync } = require('node:child_process')
const path = require('node:path')
const { parseArgs } = require('node:util')

const { values: options } = parseArgs({
  options: {
    only: { type: 'string', default: '' },
    languages: { type: 'string' },
    'font-scale': { type: 'string', default: '1' },
    quick: { type: 'boolean', default: false },
    workers: { type: 'string', default: '1' },
  },
})

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    `--config=${path.join(__dirname, 'playwright.config.js')}`,
    `--workers=${options.workers}`,
  ],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      SCREENSHOT_OPTIONS: JSON.stringify({
        prefix: options.only,
        languages: (options.languages ?? (options.quick ? 'en' : 'en,de,ja,ar')).split(','),
        fontScale: Number(options['font-scale']),
        isQuick: options.quick,
      }),
    },
  },
)
process.exitCode = status
