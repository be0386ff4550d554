import { signOut } from '@/features/auth/sessionThunks'
import { selectPushStatus } from '@/features/notifications/notificationsSlice'
import { setPushEnabled } from '@/features/notifications/pushRegistration'
import { serverConnected } from '@/store/connectivitySlice'

import { failWithServerError } from '../../support/api/interceptors'
import { PUSH_TOKEN } from '../../support/factories'
import { changeAppState, createSignedInFixture, type Fixture } from '../../support/fixture'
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
