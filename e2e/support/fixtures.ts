import { expect, test as baseTest, type BrowserContext, type BrowserContextOptions } from '@playwright/test'

import { ApiClient, type ActiveUser } from './apiClient'
import { API_URL } from './config'
import { Device } from './Device'

// Chromium itself logs each failed request, and many tests fail one on purpose.
const BROWSER_NETWORK_LOG = /^Failed to load resource/

type DeviceOptions = BrowserContextOptions & { user?: ActiveUser; keepsBanners?: boolean }

type Fixtures = {
  /** Runs before every test, and leaves only the test administrator in the database. */
  emptyDatabase: void
  api: ApiClient
  /** Launches the app on a new device, signed in as `user` if given. An error or warning in its log fails the test. */
  openDevice: (options?: DeviceOptions) => Promise<Device>
  /** A signed-out phone. */
  phone: Device
}

export const test = baseTest.extend<Fixtures>({
  emptyDatabase: [
    async ({ request }, provideFixture) => {
      await request.post('/reset-database', { failOnStatusCode: true })
      await provideFixture()
    },
    { auto: true },
  ],
  api: async ({ playwright }, provideFixture) => {
    const context = await playwright.request.newContext({ baseURL: API_URL })
    await provideFixture(new ApiClient(context))
    await context.dispose()
  },
  openDevice: async ({ browser }, provideFixture) => {
    const contexts: BrowserContext[] = []
    const loggedProblems: string[] = []
    await provideFixture(async ({ user, keepsBanners, ...contextOptions } = {}) => {
      const context = await browser.newContext(contextOptions)
      contexts.push(context)
      context.on('weberror', (webError) => loggedProblems.push(webError.error().message))
      context.on('console', (message) => {
        const isProblem = ['error', 'warning'].includes(message.type()) && !BROWSER_NETWORK_LOG.test(message.text())
        if (isProblem) loggedProblems.push(message.text())
      })
      const device = new Device(await context.newPage())
      if (!keepsBanners) await device.dismissBannersAutomatically()
      await device.page.goto('/')
      if (user) await device.signIn(user)
      return device
    })
    for (const context of contexts) await context.close()
    expect(loggedProblems).toEqual([])
  },
  phone: async ({ openDevice }, provideFixture) => provideFixture(await openDevice()),
})

export { expect }
