import { selectUser } from '@/features/auth/sessionSlice'
import { generatedApi } from '@/services/api/generated'
import type { AppThunk } from '@/store/createStore'

import { pushStatusChanged, type PushStatus } from './notificationsSlice'

/** Makes the server's record of this device match the user's choice and the system permission. */
export function syncPushRegistration(): AppThunk {
  return async (dispatch, getState, { storage }) => {
    const userId = selectUser(getState())?.id
    if (userId === undefined) return
    const storedChoice = storage.getIsPushEnabled(userId)
    const isEnabled = await storedChoice.load()
    const status = await dispatch(applyPushChoice(isEnabled))
    const isChoiceStale = isEnabled !== (await storedChoice.load())
    if (selectUser(getState())?.id !== userId) return
    // The request for a stale choice may have reached the server after the request for the current one.
    if (isChoiceStale) await dispatch(syncPushRegistration())
    else dispatch(pushStatusChanged(status))
  }
}

export function setPushEnabled(isEnabled: boolean): AppThunk {
  return async (dispatch, getState, { services, storage }) => {
    const user = selectUser(getState())
    if (user === null) return
    dispatch(pushStatusChanged(isEnabled ? 'turningOn' : 'turningOff'))
    await storage.getIsPushEnabled(user.id).save(isEnabled)
    if (isEnabled) await services.pushGateway.requestPermission()
    await dispatch(syncPushRegistration())
  }
}

function applyPushChoice(isEnabled: boolean | null): AppThunk<Promise<PushStatus>> {
  return async (dispatch, _getState, { services }) => {
    const permission = await services.pushGateway.getPermission()
    if (permission === 'undetermined' && isEnabled === null) return 'unasked'
    if (permission === 'granted' && isEnabled !== false) return dispatch(registerDevice())

    // Without a device, the server sends this user's alerts by email.
    const { error } = await dispatch(generatedApi.endpoints.unregisterDevice.initiate(undefined, { track: false }))
    if (permission === 'denied' || isEnabled === true) return 'denied'
    return error ? 'turningOff' : 'off'
  }
}

function registerDevice(): AppThunk<Promise<PushStatus>> {
  return async (dispatch, _getState, { services }) => {
    const registerDeviceRequest = await services.pushGateway.registerDevice().catch(() => null)
    if (registerDeviceRequest === null) return 'unavailable'
    const { error } = await dispatch(
      generatedApi.endpoints.registerDevice.initiate({ registerDeviceRequest }, { track: false }),
    )
    return error ? 'turningOn' : 'on'
  }
}
