import { isStaff } from '@/features/auth/roles'
import { selectIsRestoring, selectUser } from '@/features/auth/sessionSlice'
import { generatedApi } from '@/services/api/generated'
import type { User } from '@/services/api/types'
import { selectIsOnline } from '@/store/connectivitySlice'
import type { AppThunk } from '@/store/createStore'

import { pushStatusChanged, selectPushStatus, type PushStatus } from './notificationsSlice'

/** Makes the server's record of this device match the user's choice and the system permission. */
export function syncPushRegistration(): AppThunk {
  return async (dispatch, getState, { storage }) => {
    const user = selectUser(getState())
    if (user === null) return
    const storedChoice = storage.getIsPushEnabled(user.id)
    const isEnabled = await storedChoice.load()
    const status = await dispatch(applyPushChoice(user, isEnabled))
    const isChoiceStale = isEnabled !== (await storedChoice.load())
    if (selectUser(getState())?.id !== user.id) return
    // The request for a stale choice may have reached the server after the request for the current one.
    if (isChoiceStale) await dispatch(syncPushRegistration())
    else dispatch(pushStatusChanged(status))
  }
}

/** Revoking the session does not recall the pushes that are already queued for its token. */
export function unregisterSignedOutDevice(): AppThunk {
  return async (_dispatch, getState, { services }) => {
    if (selectIsRestoring(getState()) || selectUser(getState()) !== null) return
    // A failure is retried on foreground, on reconnect and before the next registration.
    await services.pushGateway.unregisterDevice().catch(() => undefined)
  }
}

export function setPushEnabled(isEnabled: boolean): AppThunk {
  return async (dispatch, getState, { services, storage }) => {
    const user = selectUser(getState())
    if (user === null) return
    const wasOn = selectPushStatus(getState()) === 'on'
    dispatch(pushStatusChanged(isEnabled ? 'turningOn' : 'turningOff'))
    try {
      await storage.getIsPushEnabled(user.id).save(isEnabled)
    } catch {
      // Returning to `unasked` would reopen the permission sheet, which blocks every screen.
      dispatch(pushStatusChanged(wasOn ? 'on' : 'unavailable'))
      return
    }
    if (isEnabled) await services.pushGateway.requestPermission()
    await dispatch(syncPushRegistration())
  }
}

function applyPushChoice(user: User, isEnabled: boolean | null): AppThunk<Promise<PushStatus>> {
  return async (dispatch, getState, { services }) => {
    const permission = await services.pushGateway.getPermission(isStaff(user) ? 'emergencies' : 'updates')
    if (selectUser(getState())?.id !== user.id) return 'unknown'
    if (permission === 'undetermined' && isEnabled === null) return 'unasked'
    if (permission === 'granted' && isEnabled !== false) return dispatch(registerDevice(user))

    // Without a device, the server sends this user's alerts by email.
    const { error } = await dispatch(generatedApi.endpoints.unregisterDevice.initiate(undefined, { track: false }))
    if (permission === 'denied' || isEnabled === true) return 'denied'
    return error ? 'turningOff' : 'off'
  }
}

function registerDevice(user: User): AppThunk<Promise<PushStatus>> {
  return async (dispatch, getState, { services }) => {
    // While offline, iOS can leave a token request unanswered, and a sign-out's deletion would wait for it.
    if (!selectIsOnline(getState())) return 'turningOn'
    const registerDeviceRequest = await services.pushGateway.registerDevice().catch(() => null)
    if (registerDeviceRequest === null) return 'unavailable'
    // A sign-out invalidates this token, so it must not be stored for the next session.
    if (selectUser(getState())?.id !== user.id) return 'unknown'
    const { error } = await dispatch(
      generatedApi.endpoints.registerDevice.initiate({ registerDeviceRequest }, { track: false }),
    )
    return error ? 'turningOn' : 'on'
  }
}
