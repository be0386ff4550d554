import * as Notifications from 'expo-notifications'
import { defineTask } from 'expo-task-manager'
import { Platform } from 'react-native'

import { deletePushToken, getPushToken, retryTokenDeletion, TOKEN_DELETION_TASK } from './pushToken'
import type { NotificationPayload, RegisterDeviceRequest } from '../api/generated'

export type PushPermission = 'granted' | 'undetermined' | 'denied'
export type PushChannelId = 'emergencies' | 'updates'
export type PushHandler = (payload: NotificationPayload) => void

export type PushGateway = {
  /** Also resolves to `denied` when the user has blocked the Android channel `channelId`. */
  getPermission: (channelId: PushChannelId) => Promise<PushPermission>
  requestPermission: () => Promise<void>
  /** Registers with the platform's push service. Rejects in a build without the operator's push credentials. */
  registerDevice: () => Promise<RegisterDeviceRequest>
  /** Invalidates the token, which discards its queued pushes. After a failure, `registerDevice` first repeats this. */
  unregisterDevice: () => Promise<void>
  /** In the foreground, the system then presents no push that is addressed to another user. */
  setRecipientId: (userId: string | null) => void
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

async function isChannelBlocked(channelId: PushChannelId): Promise<boolean> {
  if (Platform.OS !== 'android') return false
  const channel = await Notifications.getNotificationChannelAsync(channelId)
  return channel?.importance === Notifications.AndroidImportance.NONE
}

async function dismissPushes(): Promise<void> {
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (request.identifier !== REMINDER_ID) await Notifications.dismissNotificationAsync(request.identifier)
  }
}

// Android runs this for each push to a token whose deletion is pending, even while the app is closed.
defineTask(TOKEN_DELETION_TASK, async () => {
  await dismissPushes()
  // After a failure the task stays registered, so the next push retries.
  await retryTokenDeletion().catch(() => undefined)
  // Android presents the push concurrently, so the first call may have preceded it.
  await dismissPushes()
})

// The app shows its own banner in the foreground. On Android, a sound would bring a second banner with it.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: false,
  shouldShowList: true,
  shouldPlaySound: Platform.OS === 'ios',
  shouldSetBadge: false,
}

const SUPPRESSED_BEHAVIOR = { ...FOREGROUND_BEHAVIOR, shouldShowList: false, shouldPlaySound: false }

export const expoPushGateway: PushGateway = {
  async getPermission(channelId) {
    const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync()
    if (!granted) return canAskAgain ? 'undetermined' : 'denied'
    // On Android 13, `granted` covers only the runtime permission. `status` also covers the app's notification setting.
    if (status !== Notifications.PermissionStatus.GRANTED) return 'denied'
    return (await isChannelBlocked(channelId)) ? 'denied' : 'granted'
  },

  async requestPermission() {
    // Android 13 shows the permission dialog only once a channel exists.
    await createAndroidChannels()
    await Notifications.requestPermissionsAsync()
  },

  async registerDevice() {
    const [token] = await Promise.all([getPushToken(), createAndroidChannels()])
    return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' }
  },

  unregisterDevice: deletePushToken,

  setRecipientId(userId) {
    Notifications.setNotificationHandler({
      async handleNotification({ request }) {
        const { data } = request.content
        return isPayload(data) && data.recipientId !== userId ? SUPPRESSED_BEHAVIOR : FOREGROUND_BEHAVIOR
      },
    })
  },

  onReceive(handler) {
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
