import { authApi } from '@/features/auth/authApi'
import { selectEndError, selectIsRestoring, selectUser } from '@/features/auth/sessionSlice'
import { signOut, syncSession } from '@/features/auth/sessionThunks'
import { draftActions, selectDrafts } from '@/features/drafts/draftsSlice'

import {
  delayResponse,
  failConnection,
  failWithServerError,
  failWithTimeout,
  loseResponse,
  respondFromProxy,
} from '../../support/api/interceptors'
import { buildReportDraft } from '../../support/factories'
import { addUser, changeAppState, createFixture, createSignedInFixture, type Fixture } from '../../support/fixture'
import { flushPromises, signInToStore, startStore } from '../../support/startStore'

let fixture: Fixture

beforeEach(async () => {
  fixture = await createSignedInFixture()
})

describe.each(['GET /me', 'POST /auth/refresh'] as const)('when %s fails', (routeName) => {
  it.each([
    ['a timeout', failWithTimeout],
    ['a network error', failConnection],
    ['a lost response', loseResponse],
    ['a 500', failWithServerError],
    ["a proxy's 502", respondFromProxy(502)],
    ["a proxy's 401", respondFromProxy(401)],
    ["a proxy's HTML 200", respondFromProxy(200)],
    ["a proxy's empty 200", respondFromProxy(200, '')],
    ["a proxy's JSON 200", respondFromProxy(200, '{"captive":true}')],
  ])('keeps a working session after %s', async (_name, interceptor) => {
    fixture.api.expireAccessTokens()
    fixture.api.interceptNext(routeName, interceptor)
    await startStore(fixture)

    const restartedStore = await startStore(fixture)

    expect(await restartedStore.dispatch(authApi.endpoints.getMe.initiate()).unwrap()).toEqual(fixture.user)
  })
})

describe('at launch', () => {
  it('starts offline from the stored session', async () => {
    fixture.device.connectivity.setIsOnline(false)

    const store = await startStore(fixture)

    expect(selectUser(store.getState())).toEqual(fixture.user)
  })

  it('signs out when the server rejects the refresh token', async () => {
    fixture.api.expireAccessTokens()
    fixture.api.database.usersByRefreshToken.clear()

    const store = await startStore(fixture)

    expect(selectEndError(store.getState())?.code).toBe('unauthorized')
    expect(fixture.device.secureStore.items.size).toBe(0)
  })

  it('leads to sign-in when the secure store cannot decrypt', async () => {
    fixture.device.secureStore.getItem.mockRejectedValue(new Error('Could not decrypt the value'))

    const store = await startStore(fixture)

    expect(selectIsRestoring(store.getState())).toBe(false)
    expect(selectUser(store.getState())).toBeNull()
  })

  it('keeps the stored session when the secure store is unavailable for one launch', async () => {
    fixture.device.secureStore.getItem.mockRejectedValueOnce(new Error('User interaction is not allowed'))
    await startStore(fixture)

    const restartedStore = await startStore(fixture)

    expect(selectUser(restartedStore.getState())).toEqual(fixture.user)
  })

  it('starts when the local store cannot be read', async () => {
    fixture.device.localStore.getItem.mockRejectedValue(new Error('Database is locked'))

    const store = await startStore(fixture)

    expect(selectUser(store.getState())).toEqual(fixture.user)
  })
})

it('signs a disabled user out on foreground', async () => {
  const store = await startStore(fixture)
  fixture.user.status = 'disabled'

  changeAppState('active')
  await flushPromises()

  expect(selectEndError(store.getState())?.code).toBe('access_denied')
})

it('keeps the session when a renewed access token expires before its first use', async () => {
  fixture.api.expireAccessTokens()
  fixture.api.interceptNext('POST /auth/refresh', delayResponse(1000))
  const store = await startStore(fixture)

  fixture.api.expireAccessTokens()
  await jest.advanceTimersByTimeAsync(1000)

  expect(selectUser(store.getState())).toEqual(fixture.user)
})

it('signs in although the session cannot be stored', async () => {
  fixture = createFixture()
  const store = await startStore(fixture)
  fixture.device.secureStore.setItem.mockRejectedValue(new Error('Disk is full'))

  await signInToStore(store, fixture)

  expect(selectUser(store.getState())).toEqual(fixture.user)
})

describe('signOut', () => {
  it('revokes the session on the server', async () => {
    const store = await startStore(fixture)

    await store.dispatch(signOut())

    expect(fixture.api.database.usersByRefreshToken.size).toBe(0)
  })

  it.each(['setItem', 'removeItem'] as const)('revokes the session although %s fails', async (methodName) => {
    const store = await startStore(fixture)
    jest.spyOn(fixture.device.secureStore, methodName).mockRejectedValue(new Error('Disk is full'))

    await store.dispatch(signOut())

    expect(fixture.api.database.usersByRefreshToken.size).toBe(0)
  })

  it('does not repeat a confirmed revocation', async () => {
    const store = await startStore(fixture)
    await store.dispatch(signOut())

    await store.dispatch(syncSession())

    expect(fixture.api.countRequests('POST /auth/logout')).toBe(1)
  })

  it('revokes the session on reconnect after an offline sign-out', async () => {
    fixture.device.connectivity.setIsOnline(false)
    await (await startStore(fixture)).dispatch(signOut())

    fixture.device.connectivity.setIsOnline(true)
    await flushPromises()

    expect(fixture.api.database.usersByRefreshToken.size).toBe(0)
  })

  it.each([
    ['keeps the draft for its author', () => fixture.user, 1],
    ['hides the draft from another user', () => addUser(fixture), 0],
  ])('%s', async (_name, getNextUser, expectedDraftCount) => {
    const store = await startStore(fixture)
    store.dispatch(draftActions.draftOpened(buildReportDraft()))
    const user = getNextUser()

    await store.dispatch(signOut())
    await signInToStore(store, { ...fixture, user })

    expect(selectDrafts(store.getState())).toHaveLength(expectedDraftCount)
  })
})
