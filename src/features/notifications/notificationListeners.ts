import { isAnyOf } from '@reduxjs/toolkit'

import { sessionEnded, sessionStarted } from '@/features/auth/sessionSlice'
import { generatedApi } from '@/services/api/generated'
import { isRetryTrigger } from '@/store/connectivitySlice'
import type { StartListening } from '@/store/createStore'

import { syncPushRegistration } from './pushRegistration'

export function addNotificationListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(sessionStarted, isRetryTrigger),
    effect: (_action, { dispatch }) => dispatch(syncPushRegistration()),
  })

  startListening({
    // After an offline sign-out, the previous user's pushes arrive until the server has revoked the session.
    matcher: isAnyOf(sessionEnded, generatedApi.endpoints.login.matchFulfilled),
    effect: (_action, { extra }) => extra.services.pushGateway.dismissAllNotifications(),
  })
}
