import { createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { startOfDay } from 'date-fns/startOfDay'

import type { AppThunk } from './createStore'

type ConnectivityState = {
  /** The device has a network. A slow link or a failing server does not make it false. */
  isOnline: boolean
  /** Server time minus device time. */
  clockOffsetMs: number
}

const initialState: ConnectivityState = { isOnline: true, clockOffsetMs: 0 }

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload
    },
    clockOffsetChanged(state, { payload }: PayloadAction<number>) {
      state.clockOffsetMs = payload
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectClockOffsetMs: (state) => state.clockOffsetMs,
  },
})

export const { connectivityChanged, clockOffsetChanged } = connectivitySlice.actions
export const { selectIsOnline, selectClockOffsetMs } = connectivitySlice.selectors

export function getServerTime(): AppThunk<Date> {
  return (_dispatch, getState) => new Date(Date.now() + selectClockOffsetMs(getState()))
}

/** The start of the current day in the device's time zone, as an ISO 8601 string. */
export function getDayStart(): AppThunk<string> {
  return (dispatch) => startOfDay(dispatch(getServerTime())).toISOString()
}
