import { defineConfig } from '@playwright/test'

import { browserConfig } from './browserConfig'

export default defineConfig({ ...browserConfig, testMatch: '*.spec.js', workers: 1 })
