import { createApiClient, type ApiClient } from '@/services/api/apiClient'

import { issueTokens } from '../../support/api/accountRoutes'
import { delayResponse, respondFromProxy, stallRequest } from '../../support/api/interceptors'
import { addUser, createFixture, createServices, type Fixture } from '../../support/fixture'

let fixture: Fixture
let apiClient: ApiClient

beforeEach(() => {
  fixture = createFixture()
  const { httpClient } = createServices(fixture)
  apiClient = createApiClient({ httpClient, onTokensRenewed: jest.fn(), onSessionError: jest.fn() })
  apiClient.setTokens(issueTokens(fixture.api.database, fixture.user))
})

const getUserOrError = () => apiClient.sendRequest({ url: '/me' }).catch((error) => error)

it('renews once for ten requests that get 401 together', async () => {
  fixture.api.expireAccessTokens()

  const results = await Promise.all(Array.from({ length: 10 }, getUserOrError))

  expect(results).toEqual(Array(10).fill(fixture.user))
  expect(fixture.api.countRequests('POST /auth/refresh')).toBe(1)
})

it('does not renew again for a 401 that arrives after the renewal', async () => {
  fixture.api.expireAccessTokens()
  fixture.api.interceptNext('GET /me', delayResponse(5000))

  await Promise.all([getUserOrError(), getUserOrError(), jest.advanceTimersByTimeAsync(5000)])

  expect(fixture.api.countRequests('POST /auth/refresh')).toBe(1)
})

it("cancels the previous user's request", async () => {
  const result = getUserOrError()

  apiClient.setTokens(issueTokens(fixture.api.database, addUser(fixture)))

  expect(await result).toMatchObject({ code: 'cancelled' })
})

it('times out after 30 seconds', async () => {
  fixture.api.interceptNext('GET /me', stallRequest)
  const result = getUserOrError()

  await jest.advanceTimersByTimeAsync(30_000)

  expect(await result).toMatchObject({ code: 'timeout' })
})

it.each(['<html>Sign in to Wi-Fi</html>', ''])('rejects a 200 with the body "%s"', async (text) => {
  fixture.api.interceptNext('GET /me', respondFromProxy(200, text))

  expect(await getUserOrError()).toMatchObject({ code: 'service_unavailable' })
})
