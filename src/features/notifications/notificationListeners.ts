import { isAnyOf } from '@reduxjs/toolkit'

import { sessionEnded, sessionStarted } from '@/features/auth/sessionSlice'
import { isRetryTrigger } from '@/store/connectivitySlice'
import type { StartListening } from '@/store/createStore'

import { syncPushRegistration } from './pushRegistration'

export function addNotificationListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(sessionStarted, isRetryTrigger),
    effect: (_action, { dispatch }) => dispatch(syncPushRegistration()),
  })

  startListening({
    actionCreator: sessionEnded,
    effect: (_action, { extra }) => extra.services.pushGateway.dismissAllNotifications(),
  })
}
