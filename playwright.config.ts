import { defineConfig } from '@playwright/test'

import { findChromium } from './e2e/support/chromium'
import { APP_URL } from './e2e/support/config'

export default defineConfig({
  testDir: 'e2e',
  // The tests share one database, which is emptied before each of them.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    launchOptions: { executablePath: findChromium() },
    screenshot: 'only-on-failure',
    trace: 'retain-on-failure',
  },
  webServer: {
    command: 'tsx e2e/support/startStack.ts',
    url: APP_URL,
    // An export with an empty Metro cache takes minutes on a slow machine.
    timeout: 600_000,
    // The process runner writes the servers' errors to its standard output.
    stdout: 'pipe',
    gracefulShutdown: { signal: 'SIGINT', timeout: 10_000 },
  },
})
