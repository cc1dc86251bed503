import { defineConfig } from '@playwright/test'

import { browserConfig } from '../../test/e2e/browserConfig'

export default defineConfig({
  ...browserConfig,
  testMatch: 'captureScenes.js',
  fullyParallel: true,
  timeout: 0,
  use: { ...browserConfig.use, deviceScaleFactor: 2 },
})
