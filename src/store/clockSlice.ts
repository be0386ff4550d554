import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { startOfDay } from 'date-fns/startOfDay'

import type { AppThunk } from './createStore'

/** `offsetMs` is server time minus device time. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: { offsetMs: 0 },
  reducers: { clockOffsetChanged: (_state, { payload }: PayloadAction<number>) => ({ offsetMs: payload }) },
  selectors: { selectClockOffsetMs: (state) => state.offsetMs },
})

export const { clockOffsetChanged } = clockSlice.actions
export const { selectClockOffsetMs } = clockSlice.selectors

export function getServerTime(): AppThunk<Date> {
  return (_dispatch, getState) => new Date(Date.now() + selectClockOffsetMs(getState()))
}

/** The start of the current day in the device's time zone, as an ISO 8601 string. */
export function getDayStart(): AppThunk<string> {
  return (dispatch) => startOfDay(dispatch(getServerTime())).toISOString()
}
