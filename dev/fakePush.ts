import type { NotificationPayload } from '@/services/api/generated'
import type { PushChannelId, PushGateway, PushHandler, PushPermission } from '@/services/device/pushGateway'

export type FakePush = PushGateway & {
  permission: PushPermission
  /** The user's answer to the system's permission dialog. */
  permissionAnswer: PushPermission
  blockedChannelIds: PushChannelId[]
  isRegistered: boolean
  recipientId: string | null
  /** The pushes in the notification tray, oldest first. */
  sentPayloads: NotificationPayload[]
  reminderTitle: string | null
  triggerReceive: PushHandler
  triggerOpen: PushHandler
}

export function createFakePush(token: string): FakePush {
  const receiveHandlers = new Set<PushHandler>()
  const openHandlers = new Set<PushHandler>()
  const launchPayloads: NotificationPayload[] = []

  const fakePush: FakePush = {
    permission: 'granted',
    permissionAnswer: 'granted',
    blockedChannelIds: [],
    isRegistered: false,
    recipientId: null,
    sentPayloads: [],
    reminderTitle: null,

    triggerReceive(payload) {
      fakePush.sentPayloads.push(payload)
      receiveHandlers.forEach((handler) => handler(payload))
    },
    triggerOpen(payload) {
      if (openHandlers.size === 0) launchPayloads.push(payload)
      openHandlers.forEach((handler) => handler(payload))
    },

    getPermission: async (channelId) =>
      fakePush.blockedChannelIds.includes(channelId) ? 'denied' : fakePush.permission,
    async requestPermission() {
      fakePush.permission = fakePush.permissionAnswer
    },
    async registerDevice() {
      fakePush.isRegistered = true
      return { token, platform: 'android' }
    },
    async unregisterDevice() {
      fakePush.isRegistered = false
    },
    setRecipientId(userId) {
      fakePush.recipientId = userId
    },
    onReceive(handler) {
      receiveHandlers.add(handler)
      return () => receiveHandlers.delete(handler)
    },
    onOpen(handler) {
      openHandlers.add(handler)
      launchPayloads.splice(0).forEach((payload) => handler(payload))
      return () => openHandlers.delete(handler)
    },
    async showReminder({ title }) {
      fakePush.reminderTitle = title
    },
    async dismissReminder() {
      fakePush.reminderTitle = null
    },
    async dismissAllNotifications() {
      fakePush.sentPayloads = []
    },
  }
  return fakePush
}
