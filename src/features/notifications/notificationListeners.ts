import { isAnyOf } from '@reduxjs/toolkit'

import { roleChanged, selectUser, sessionEnded, sessionStarted } from '@/features/auth/sessionSlice'
import { generatedApi } from '@/services/api/generated'
import { isRetryTrigger } from '@/store/connectivitySlice'
import type { StartListening } from '@/store/createStore'

import { syncPushRegistration, unregisterSignedOutDevice } from './pushRegistration'

export function addNotificationListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(sessionStarted, roleChanged, isRetryTrigger),
    effect: (_action, { dispatch }) => dispatch(syncPushRegistration()),
  })

  startListening({
    matcher: isAnyOf(sessionEnded, isRetryTrigger),
    effect: (_action, { dispatch }) => dispatch(unregisterSignedOutDevice()),
  })

  startListening({
    matcher: isAnyOf(sessionStarted, sessionEnded),
    effect: (_action, listenerApi) =>
      listenerApi.extra.services.pushGateway.setRecipientId(selectUser(listenerApi.getState())?.id ?? null),
  })

  startListening({
    // A push for the previous user can arrive between the sign-out and the deletion of the token.
    matcher: isAnyOf(sessionEnded, generatedApi.endpoints.login.matchFulfilled),
    effect: (_action, { extra }) => extra.services.pushGateway.dismissAllNotifications(),
  })
}
