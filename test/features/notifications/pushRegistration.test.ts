import { completeSignIn, saveUser, signOut } from '@/features/auth/sessionThunks'
import { selectPushStatus } from '@/features/notifications/notificationsSlice'
import { setPushEnabled } from '@/features/notifications/pushRegistration'
import type { RegisterDeviceRequest } from '@/services/api/generated'
import { appForegrounded, serverConnected } from '@/store/connectivitySlice'
import { createStore, type AppStore } from '@/store/createStore'

import { issueTokens } from '../../support/api/accountRoutes'
import { failWithServerError } from '../../support/api/interceptors'
import { PUSH_TOKEN } from '../../support/factories'
import { addUser, changeAppState, createServices, createSignedInFixture, type Fixture } from '../../support/fixture'
import { flushPromises, startStore } from '../../support/startStore'

let fixture: Fixture

const getTokenOwner = () => fixture.api.database.usersByPushToken.get(PUSH_TOKEN)

beforeEach(async () => {
  fixture = await createSignedInFixture()
})

it('retries a failed registration when the socket connects', async () => {
  fixture.api.interceptNext('PUT /me/device', failWithServerError)
  const store = await startStore(fixture)
  expect(selectPushStatus(store.getState())).toBe('turningOn')

  store.dispatch(serverConnected())
  await flushPromises()

  expect(getTokenOwner()).toBe(fixture.user)
})

it('registers the device when the stored choice is unreadable', async () => {
  fixture.device.localStore.getItem.mockRejectedValue(new Error('Disk error'))

  await startStore(fixture)

  expect(getTokenOwner()).toBe(fixture.user)
})

it('unregisters the device on foreground after the permission was revoked', async () => {
  await startStore(fixture)

  fixture.device.pushGateway.permission = 'denied'
  changeAppState('active')
  await flushPromises()

  expect(getTokenOwner()).toBeUndefined()
})

it.each([
  ['signing out', signOut()],
  ['turning notifications off', setPushEnabled(false)],
])('unregisters the device on reconnect after %s offline', async (_name, thunk) => {
  const store = await startStore(fixture)
  fixture.device.connectivity.setIsOnline(false)
  await store.dispatch(thunk)
  expect(getTokenOwner()).toBe(fixture.user)

  fixture.device.connectivity.setIsOnline(true)
  await flushPromises()

  expect(getTokenOwner()).toBeUndefined()
})

it('stays off when an earlier registration reaches the server late', async () => {
  fixture.api.interceptNext(
    'PUT /me/device',
    (forwardRequest) => new Promise((resolve) => setTimeout(() => resolve(forwardRequest()), 1000)),
  )
  const store = await startStore(fixture)

  await store.dispatch(setPushEnabled(false))
  await jest.advanceTimersByTimeAsync(1000)

  expect(getTokenOwner()).toBeUndefined()
  expect(selectPushStatus(store.getState())).toBe('off')
})

describe.each([
  ['monitor', 'emergencies', 'denied', 0],
  ['monitor', 'updates', 'on', 1],
  ['supplier', 'updates', 'denied', 0],
  ['supplier', 'emergencies', 'on', 1],
] as const)('a %s who blocks the channel %s', (role, channelId, expectedStatus, expectedDeviceCount) => {
  let store: AppStore

  beforeEach(async () => {
    fixture = await createSignedInFixture({ role })
    store = await startStore(fixture)
    fixture.device.pushGateway.blockedChannelIds = [channelId]
    changeAppState('active')
    await flushPromises()
  })

  it(`has the status ${expectedStatus}`, () => {
    expect(selectPushStatus(store.getState())).toBe(expectedStatus)
  })

  it(`has ${expectedDeviceCount} devices on the server`, () => {
    expect(fixture.api.database.usersByPushToken.size).toBe(expectedDeviceCount)
  })
})

it('unregisters the device when the channel of a new role is blocked', async () => {
  fixture.device.pushGateway.blockedChannelIds = ['emergencies']
  const store = await startStore(fixture)

  await store.dispatch(saveUser({ ...fixture.user, role: 'monitor' }))
  await flushPromises()

  expect(getTokenOwner()).toBeUndefined()
})

describe('the platform token', () => {
  it('is deleted at sign-out', async () => {
    const store = await startStore(fixture)

    await store.dispatch(signOut())

    expect(fixture.device.pushGateway.isRegistered).toBe(false)
  })

  it('is deleted on reconnect after a failed deletion', async () => {
    const store = await startStore(fixture)
    fixture.device.connectivity.setIsOnline(false)
    jest.spyOn(fixture.device.pushGateway, 'unregisterDevice').mockRejectedValueOnce(new Error('FCM is unreachable'))
    await store.dispatch(signOut())

    fixture.device.connectivity.setIsOnline(true)
    await flushPromises()

    expect(fixture.device.pushGateway.isRegistered).toBe(false)
  })

  it('is kept on foreground while the session is being restored', async () => {
    fixture.device.pushGateway.isRegistered = true

    createStore(createServices(fixture)).dispatch(appForegrounded())
    await flushPromises()

    expect(fixture.device.pushGateway.isRegistered).toBe(true)
  })

  it('is kept on foreground while a user is signed in', async () => {
    const unregisterDevice = jest.spyOn(fixture.device.pushGateway, 'unregisterDevice')
    await startStore(fixture)

    changeAppState('active')
    await flushPromises()

    expect(unregisterDevice).not.toHaveBeenCalled()
  })

  it('is not requested while offline', async () => {
    fixture.device.connectivity.setIsOnline(false)

    await startStore(fixture)

    expect(fixture.device.pushGateway.isRegistered).toBe(false)
  })

  it('is not requested by a registration that began before the sign-out', async () => {
    const store = await startStore(fixture)

    changeAppState('active')
    await store.dispatch(signOut())
    await flushPromises()

    expect(fixture.device.pushGateway.isRegistered).toBe(false)
  })

  it('is not stored for the next user when it arrives after the sign-out', async () => {
    let resolveRequest = (_request: RegisterDeviceRequest) => {}
    const pendingRequest = new Promise<RegisterDeviceRequest>((resolve) => (resolveRequest = resolve))
    jest.spyOn(fixture.device.pushGateway, 'registerDevice').mockReturnValueOnce(pendingRequest)
    const store = await startStore(fixture)
    const nextUser = addUser(fixture)
    await store.dispatch(signOut())
    await store.dispatch(completeSignIn({ user: nextUser, ...issueTokens(fixture.api.database, nextUser) }))

    resolveRequest({ token: 'deleted-token', platform: 'android' })
    await flushPromises()

    expect([...fixture.api.database.usersByPushToken.keys()]).toEqual([PUSH_TOKEN])
  })
})
