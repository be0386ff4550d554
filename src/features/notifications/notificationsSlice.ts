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

type NotificationsState = { pushStatus: PushStatus; banner: NotificationPayload | null; recentIds: string[] }

const initialState: NotificationsState = { pushStatus: 'unknown', banner: null, recentIds: [] }

export function isUrgentNotification({ event }: NotificationPayload): boolean {
  return event === 'report_created'
}

function clearBanner(state: NotificationsState): void {
  state.banner = null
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
      const isUrgentShown = state.banner !== null && isUrgentNotification(state.banner)
      if (!isUrgentShown || isUrgentNotification(payload)) state.banner = payload
    },
    bannerDismissed: clearBanner,
  },
  extraReducers: (builder) => {
    builder.addCase(sessionEnded, () => initialState).addCase(roleChanged, clearBanner)
  },
  selectors: {
    selectPushStatus: (state) => state.pushStatus,
    selectBanner: (state) => state.banner,
  },
})

export const { pushStatusChanged, notificationReceived, bannerDismissed } = notificationsSlice.actions
export const { selectPushStatus, selectBanner } = notificationsSlice.selectors
