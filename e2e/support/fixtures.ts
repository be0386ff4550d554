import { test as baseTest } from '@playwright/test'

import { ApiClient } from './apiClient'
import { API_URL } from './config'

interface Fixtures {
  /** Runs before every test, and leaves only the test administrator in the database. */
  emptyDatabase: void
  api: ApiClient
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
})

export { expect } from '@playwright/test'
