import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

const initialState: { phoneNumber: string | null } = { phoneNumber: null }

/** Not in RTK Query, whose cache is cleared on sign-out. The Sign-in screen needs the number offline. */
export const dutyPhoneSlice = createSlice({
  name: 'dutyPhone',
  initialState,
  reducers: { dutyPhoneChanged: (_state, { payload }: PayloadAction<string | null>) => ({ phoneNumber: payload }) },
  selectors: { selectDutyPhoneNumber: (state) => state.phoneNumber },
})

export const { dutyPhoneChanged } = dutyPhoneSlice.actions
export const { selectDutyPhoneNumber } = dutyPhoneSlice.selectors
