import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import { roleChanged, sessionEnded } from '@/features/auth/sessionSlice'
import type { NotificationPayload } from '@/services/api/generated'

const RECENT_ID_COUNT = 200

/**
 * - `unasked`: the app has yet to ask for permission.
 * - `unavailable`: the platform gave no token.
 * - `turningOn`, `turningOff`: the server has not confirmed the user's choice.
 */
export type PushStatus = 'unknown' | 'unasked' | 'denied' | 'unavailable' | 'turningOn' | 'on' | 'turningOff' | 'off'

type NotificationsState = {
  pushStatus: PushStatus
  /** In display order: every urgent event, newest first, then the latest other event. */
  banners: NotificationPayload[]
  recentIds: string[]
}

const initialState: NotificationsState = { pushStatus: 'unknown', banners: [], recentIds: [] }

export function isUrgentNotification({ event }: NotificationPayload): boolean {
  return event === 'report_created' || event === 'injury_reported' || event === 'escalation'
}

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    pushStatusChanged(state, { payload }: PayloadAction<PushStatus>) {
      state.pushStatus = payload
    },
    notificationReceived(state, { payload }: PayloadAction<NotificationPayload>) {
      // One event arrives by socket and by push, and a delivery can be repeated.
      if (state.recentIds.includes(payload.id)) return
      state.recentIds = [payload.id, ...state.recentIds].slice(0, RECENT_ID_COUNT)
      // An escalation counts every overdue report, so it makes earlier ones obsolete.
      if (payload.event === 'escalation') state.banners = state.banners.filter(({ event }) => event !== 'escalation')
      if (isUrgentNotification(payload)) state.banners.unshift(payload)
      else state.banners = [...state.banners.filter(isUrgentNotification), payload]
    },
    allBannersDismissed(state) {
      state.banners = []
    },
    bannerDismissed(state, { payload: dismissedId }: PayloadAction<string>) {
      state.banners = state.banners.filter(({ id }) => id !== dismissedId)
    },
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => initialState).addCase(roleChanged, (state) => ({ ...state, banners: [] }))
  },
  selectors: {
    selectPushStatus: (state) => state.pushStatus,
    selectBanner: (state) => state.banners[0],
    selectQueuedBannerCount: (state) => state.banners.length - 1,
  },
})

export const { pushStatusChanged, notificationReceived, bannerDismissed, allBannersDismissed } =
  notificationsSlice.actions
export const { selectPushStatus, selectBanner, selectQueuedBannerCount } = notificationsSlice.selectors
