import { selectUser } from '@/features/auth/sessionSlice'
import { generatedApi } from '@/services/api/generated'
import type { AppThunk } from '@/store/createStore'

import { pushStatusChanged, type PushStatus } from './notificationsSlice'

/** Makes the server's record of this device match the user's choice and the system permission. */
export function syncPushRegistration(): AppThunk {
  return async (dispatch, getState) => {
    const userId = selectUser(getState())?.id
    if (userId === undefined) return
    const status = await dispatch(applyPushChoice(userId))
    if (selectUser(getState())?.id === userId) dispatch(pushStatusChanged(status))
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

function applyPushChoice(userId: string): AppThunk<Promise<PushStatus>> {
  return async (dispatch, _getState, { services, storage }) => {
    const permission = await services.pushGateway.getPermission()
    const isEnabled = await storage.getIsPushEnabled(userId).load()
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
