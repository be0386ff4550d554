import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import { expoPushGateway } from '@/services/device/pushGateway'

import { buildNotification, PUSH_TOKEN } from '../../support/factories'

// An automatic mock would load native modules that the Android preset lacks.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 'default', HIGH: 'high', NONE: 'none' },
  PermissionStatus: jest.requireActual('expo').PermissionStatus,
  addNotificationReceivedListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: async () => false }))

const notifications = jest.mocked(Notifications)
const payload = buildNotification({ recipientId: 'recipient' })
const subscription = { remove: jest.fn() }
const handler = jest.fn()

/** Has only the fields that the gateway reads. */
function buildResponse(data: Record<string, unknown> = payload) {
  return { notification: { request: { identifier: data.id, content: { data } } } } as Notifications.NotificationResponse
}

function emitResponse(response: Notifications.NotificationResponse) {
  notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](response)
}

function getForegroundBehavior() {
  return notifications.setNotificationHandler.mock.lastCall?.[0]?.handleNotification(buildResponse().notification)
}

beforeEach(() => {
  notifications.addNotificationReceivedListener.mockReturnValue(subscription)
  notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription)
  notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: PUSH_TOKEN })
})

it.each([
  ['allowed', { status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  ['not yet requested on iOS', { status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  ['not yet requested on Android 13', { status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  ['refused', { status: 'denied', granted: false, canAskAgain: false }, 'denied'],
  ['permitted but disabled on Android 13', { status: 'denied', granted: true, canAskAgain: true }, 'denied'],
])('maps the permission when notifications are %s', async (_name, response, expectedPermission) => {
  // The cases omit `expires`, which the gateway does not read.
  notifications.getPermissionsAsync.mockResolvedValueOnce(response as Notifications.NotificationPermissionsStatus)

  expect(await expoPushGateway.getPermission('emergencies')).toBe(expectedPermission)
})

it.each(['requestPermission', 'registerDevice'] as const)('%s creates channels on Android only', async (method) => {
  await expoPushGateway[method]()

  expect(notifications.setNotificationChannelAsync.mock.calls).toMatchObject(
    Platform.OS === 'android'
      ? [
          ['emergencies', { importance: 'high' }],
          ['updates', { importance: 'default' }],
        ]
      : [],
  )
})

it('opens the system permission dialog', async () => {
  await expoPushGateway.requestPermission()

  expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1)
})

it('returns the device token with the platform', async () => {
  expect(await expoPushGateway.registerDevice()).toEqual({ token: PUSH_TOKEN, platform: Platform.OS })
})

it('forwards a foreground push', () => {
  expoPushGateway.onReceive(handler)

  notifications.addNotificationReceivedListener.mock.lastCall?.[0](buildResponse().notification)

  expect(handler.mock.calls).toEqual([[payload]])
})

it('lists a foreground push for its recipient without a system banner', async () => {
  expoPushGateway.setRecipientId('recipient')

  expect(await getForegroundBehavior()).toMatchObject({
    shouldShowBanner: false,
    shouldShowList: true,
    shouldPlaySound: Platform.OS === 'ios',
  })
})

it.each([
  ['another user', 'other'],
  ['nobody', null],
])('suppresses a foreground push while %s is signed in', async (_name, userId) => {
  expoPushGateway.setRecipientId(userId)

  expect(await getForegroundBehavior()).toMatchObject({
    shouldShowBanner: false,
    shouldShowList: false,
    shouldPlaySound: false,
  })
})

describe('the tap that launched the app', () => {
  beforeEach(() => {
    notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse())
    expoPushGateway.onOpen(handler)
  })

  it('is cleared', () => {
    expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1)
  })

  it('is forwarded once when it also arrives as an event', () => {
    emitResponse(buildResponse())

    expect(handler.mock.calls).toEqual([[payload]])
  })
})

it('forwards only the taps that have a payload', () => {
  expoPushGateway.onOpen(handler)

  emitResponse(buildResponse({ id: 'other' }))
  emitResponse(buildResponse())

  expect(handler.mock.calls).toEqual([[payload]])
})

describe('a reminder', () => {
  const content = { title: 'Not sent', body: 'Open Flareline.' }

  beforeEach(() => expoPushGateway.showReminder(content))

  it('is posted without a delay on the emergencies channel', () => {
    expect(notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      identifier: expect.any(String),
      content: { ...content, sound: true },
      trigger: { channelId: 'emergencies' },
    })
  })

  it('is dismissed by its identifier', async () => {
    await expoPushGateway.dismissReminder()

    const identifier = notifications.scheduleNotificationAsync.mock.lastCall?.[0].identifier
    expect(notifications.dismissNotificationAsync).toHaveBeenCalledWith(identifier)
  })
})

it.each(['onReceive', 'onOpen'] as const)('%s returns the unsubscribe function', (method) => {
  expoPushGateway[method](handler)()

  expect(subscription.remove).toHaveBeenCalledTimes(1)
})
