import * as Notifications from 'expo-notifications'
import { Platform } from 'react-native'

import type { NotificationPayload, RegisterDeviceRequest } from '../api/generated'

export type PushPermission = 'granted' | 'undetermined' | 'denied'
export type PushHandler = (payload: NotificationPayload) => void

export type PushGateway = {
  getPermission: () => Promise<PushPermission>
  requestPermission: () => Promise<void>
  /** Registers with the platform's push service. Rejects in a build without the operator's push credentials. */
  registerDevice: () => Promise<RegisterDeviceRequest>
  /** Calls `handler` for a push that arrives in the foreground. Returns the unsubscribe function. */
  onReceive: (handler: PushHandler) => () => void
  /** Calls `handler` once for each tap, including the one that launched the app. */
  onOpen: (handler: PushHandler) => () => void
  /** Posts a local notification, which replaces the previous reminder. */
  showReminder: (content: { title: string; body: string }) => Promise<void>
  dismissReminder: () => Promise<void>
  dismissAllNotifications: () => Promise<void>
}

const REMINDER_ID = 'reminder'

function isPayload(data: Record<string, unknown> | undefined): data is NotificationPayload {
  return typeof data?.id === 'string' && typeof data.event === 'string'
}

function forwardPayload({ request }: Notifications.Notification, handler: PushHandler): void {
  if (isPayload(request.content.data)) handler(request.content.data)
}

/** The server names one of these channels in each Android push. */
async function createAndroidChannels(): Promise<void> {
  if (Platform.OS !== 'android') return
  const { HIGH, DEFAULT } = Notifications.AndroidImportance
  await Notifications.setNotificationChannelAsync('emergencies', {
    name: 'Emergencies',
    importance: HIGH,
    enableVibrate: true,
  })
  await Notifications.setNotificationChannelAsync('updates', { name: 'Updates', importance: DEFAULT })
}

// The app shows its own banner in the foreground. On Android, a sound would bring a second banner with it.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: false,
  shouldShowList: true,
  shouldPlaySound: Platform.OS === 'ios',
  shouldSetBadge: false,
}

export const expoPushGateway: PushGateway = {
  async getPermission() {
    const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync()
    // On Android 13, `granted` covers only the runtime permission. `status` also covers the app's notification setting.
    if (granted) return status === Notifications.PermissionStatus.GRANTED ? 'granted' : 'denied'
    return canAskAgain ? 'undetermined' : 'denied'
  },

  async requestPermission() {
    // Android 13 shows the permission dialog only once a channel exists.
    await createAndroidChannels()
    await Notifications.requestPermissionsAsync()
  },

  async registerDevice() {
    await createAndroidChannels()
    const deviceToken = await Notifications.getDevicePushTokenAsync()
    return { token: String(deviceToken.data), platform: Platform.OS === 'ios' ? 'ios' : 'android' }
  },

  onReceive(handler) {
    Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR })
    const subscription = Notifications.addNotificationReceivedListener((notification) =>
      forwardPayload(notification, handler),
    )
    return () => subscription.remove()
  },

  onOpen(handler) {
    let lastIdentifier: string | undefined

    function handleResponse({ notification }: Notifications.NotificationResponse): void {
      Notifications.clearLastNotificationResponse()
      // The tap that launched the app can arrive both as the last response and as an event.
      if (notification.request.identifier === lastIdentifier) return
      lastIdentifier = notification.request.identifier
      forwardPayload(notification, handler)
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse)
    const launchResponse = Notifications.getLastNotificationResponse()
    if (launchResponse) handleResponse(launchResponse)
    return () => subscription.remove()
  },

  async showReminder(content) {
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER_ID,
      content: { ...content, sound: true },
      trigger: { channelId: 'emergencies' },
    })
  },

  dismissReminder: () => Notifications.dismissNotificationAsync(REMINDER_ID),
  dismissAllNotifications: () => Notifications.dismissAllNotificationsAsync(),
}
