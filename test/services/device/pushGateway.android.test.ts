import type { PushGateway } from '@/services/device/pushGateway'

import { flushPromises } from '../../support/startStore'

/** The state of Android and FCM, which outlives the app's process. */
function createSystem() {
  return {
    tokenVersion: 1,
    requestDeletion: jest.fn(async () => {}),
    definedTasks: new Map<string, () => Promise<void>>(),
    registeredTaskNames: new Set<string>(),
    presentedIds: new Set<string>(),
    blockedChannelId: '',
  }
}

let mockSystem: ReturnType<typeof createSystem>
let gateway: PushGateway

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 'high', NONE: 'none' },
  PermissionStatus: { GRANTED: 'granted' },
  getPermissionsAsync: async () => ({ granted: true, status: 'granted' }),
  setNotificationChannelAsync: jest.fn(),
  getNotificationChannelAsync: async (id: string) => ({
    importance: id === mockSystem.blockedChannelId ? 'none' : 'high',
  }),
  getDevicePushTokenAsync: async () => ({ data: `token-${mockSystem.tokenVersion}` }),
  async unregisterForNotificationsAsync() {
    await mockSystem.requestDeletion()
    mockSystem.tokenVersion += 1
  },
  registerTaskAsync: async (name: string) => mockSystem.registeredTaskNames.add(name),
  unregisterTaskAsync: async (name: string) => mockSystem.registeredTaskNames.delete(name),
  scheduleNotificationAsync: async ({ identifier }: { identifier: string }) => mockSystem.presentedIds.add(identifier),
  dismissNotificationAsync: async (identifier: string) => mockSystem.presentedIds.delete(identifier),
  getPresentedNotificationsAsync: async () =>
    [...mockSystem.presentedIds].map((identifier) => ({ request: { identifier } })),
}))
jest.mock('expo-task-manager', () => ({
  defineTask: (name: string, task: () => Promise<void>) => mockSystem.definedTasks.set(name, task),
  isTaskRegisteredAsync: async (name: string) => mockSystem.registeredTaskNames.has(name),
}))

function startProcess() {
  jest.isolateModules(() => {
    gateway = jest.requireActual('@/services/device/pushGateway').expoPushGateway
  })
}

async function deliverPush() {
  mockSystem.presentedIds.add('push')
  for (const name of mockSystem.registeredTaskNames) await mockSystem.definedTasks.get(name)?.()
}

/** Returns the function that lets FCM confirm the next deletion. */
function stallNextDeletion() {
  let confirmDeletion = () => {}
  mockSystem.requestDeletion.mockReturnValueOnce(new Promise((resolve) => (confirmDeletion = resolve)))
  return confirmDeletion
}

const failNextDeletion = () => mockSystem.requestDeletion.mockRejectedValueOnce(new Error('SERVICE_NOT_AVAILABLE'))

beforeEach(() => {
  mockSystem = createSystem()
  startProcess()
})

it.each([
  ['emergencies', 'denied'],
  ['updates', 'granted'],
] as const)('with the emergencies channel blocked, the permission for %s is %s', async (channelId, expected) => {
  mockSystem.blockedChannelId = 'emergencies'

  expect(await gateway.getPermission(channelId)).toBe(expected)
})

it('keeps the token when no deletion is pending', async () => {
  expect(await gateway.registerDevice()).toMatchObject({ token: 'token-1' })
})

it('does not return a token that is being deleted', async () => {
  const confirmDeletion = stallNextDeletion()
  void gateway.unregisterDevice()
  await flushPromises()
  const registration = gateway.registerDevice()
  await flushPromises()

  confirmDeletion()
  await flushPromises()

  expect(await registration).toMatchObject({ token: `token-${mockSystem.tokenVersion}` })
})

describe('after a failed deletion and a restart', () => {
  beforeEach(async () => {
    failNextDeletion()
    await gateway.unregisterDevice().catch(() => undefined)
    startProcess()
  })

  it('registers with a new token', async () => {
    expect(await gateway.registerDevice()).toMatchObject({ token: 'token-2' })
  })

  it('rejects a registration while the deletion still fails', async () => {
    failNextDeletion()

    await expect(gateway.registerDevice()).rejects.toThrow('SERVICE_NOT_AVAILABLE')
  })

  it('registers after a rejected registration', async () => {
    failNextDeletion()
    await gateway.registerDevice().catch(() => undefined)

    expect(await gateway.registerDevice()).toMatchObject({ token: 'token-2' })
  })

  it('deletes the token when a push arrives', async () => {
    await deliverPush()

    expect(mockSystem.tokenVersion).toBe(2)
  })

  it('dismisses that push before FCM answers', async () => {
    stallNextDeletion()

    void deliverPush()
    await flushPromises()

    expect(mockSystem.presentedIds).not.toContain('push')
  })

  it('keeps the reminder of the next user', async () => {
    await gateway.showReminder({ title: 'Not sent', body: 'Open Flareline.' })

    await deliverPush()

    expect(mockSystem.presentedIds).toContain('reminder')
  })

  it('keeps a push to the new token', async () => {
    await gateway.registerDevice()

    await deliverPush()

    expect(mockSystem.presentedIds).toContain('push')
  })
})
