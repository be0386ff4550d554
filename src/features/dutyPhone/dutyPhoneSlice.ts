import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { ConfigResponse } from '@/services/api/generated'
import { isRetryTrigger } from '@/store/connectivitySlice'
import type { AppThunk, StartListening } from '@/store/createStore'

const initialState: { phoneNumber: string | null } = { phoneNumber: null }

/** Not in RTK Query, whose cache is cleared on sign-out. The Sign-in screen needs the number offline. */
export const dutyPhoneSlice = createSlice({
  name: 'dutyPhone',
  initialState,
  reducers: { dutyPhoneChanged: (_state, { payload }: PayloadAction<string | null>) => ({ phoneNumber: payload }) },
  selectors: { selectDutyPhoneNumber: (state) => state.phoneNumber },
})

const { dutyPhoneChanged } = dutyPhoneSlice.actions
export const { selectDutyPhoneNumber } = dutyPhoneSlice.selectors

/** Shows the stored number at once, then replaces it with the server's. */
export function syncDutyPhone(): AppThunk {
  return async (dispatch, _getState, { storage, apiClient }) => {
    try {
      dispatch(dutyPhoneChanged(await storage.dutyPhoneNumber.load()))
      const { dutyPhoneNumber } = await apiClient.sendAnonymousRequest<ConfigResponse>({ url: '/config' })
      dispatch(dutyPhoneChanged(dutyPhoneNumber))
      await storage.dutyPhoneNumber.save(dutyPhoneNumber)
    } catch {
      // The stored number stays in use until the next sync.
    }
  }
}

export function addDutyPhoneListeners(startListening: StartListening): void {
  startListening({ matcher: isRetryTrigger, effect: (_action, { dispatch }) => dispatch(syncDutyPhone()) })
}
