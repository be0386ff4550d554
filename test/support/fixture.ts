import { AxiosError } from 'axios'
import { AppState, type AppStateStatus } from 'react-native'

import { createHttpClient } from '@/services/api/httpClient'
import type { Report, User } from '@/services/api/types'
import type { AppServices } from '@/services/AppServices'
import { createDownloadError } from '@/services/device/fileStore'
import { createAppStorage } from '@/storage/appStorage'

import { issueTokens } from './api/accountRoutes'
import { FakeApi } from './api/fakeApi'
import { buildReport, buildUser } from './factories'
import { createFakeDevice } from './fakeDevice'

/** A server with one account, and that user's device. */
export type Fixture = { api: FakeApi; device: ReturnType<typeof createFakeDevice>; user: User }

export function createFixture(userOverrides: Partial<User> = {}): Fixture {
  const api = new FakeApi()
  return { api, device: createFakeDevice(), user: addUser({ api }, userOverrides) }
}

export async function createSignedInFixture(userOverrides: Partial<User> = {}) {
  const fixture = createFixture(userOverrides)
  const storage = createAppStorage(createServices(fixture))
  await storage.user.save(fixture.user)
  await storage.tokens.save(issueTokens(fixture.api.database, fixture.user))
  return fixture
}

export function createServices({ api, device }: Fixture): AppServices {
  const httpClient = createHttpClient('https://api.flareline.test')
  httpClient.defaults.adapter = async (config) => {
    if (!device.connectivity.isOnline) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK)
    return api.handleRequest(config)
  }
  return { ...device, httpClient }
}

export function addUser({ api }: Pick<Fixture, 'api'>, overrides: Partial<User> = {}) {
  const user = buildUser(overrides)
  api.database.users.push(user)
  return user
}

export function addReport({ api, user }: Fixture, overrides: Partial<Report> = {}) {
  const report = buildReport({
    supplierId: user.id,
    reference: `INC-${1001 + api.database.reports.length}`,
    ...overrides,
  })
  api.database.reports.unshift(report)
  return report
}

export function changeAppState(appState: AppStateStatus) {
  for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (eventName === 'change') listener(appState)
  }
}

export function failNextDownload({ device }: Fixture) {
  jest.spyOn(device.downloadStore, 'downloadFile').mockRejectedValueOnce(createDownloadError(null, 'Connection reset'))
}
