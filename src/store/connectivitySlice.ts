import { createAction, createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit'
import { startOfDay } from 'date-fns/startOfDay'

import { baseApi } from '@/services/api/baseApi'

import type { AppThunk } from './createStore'

type ConnectivityState = {
  /** The device has a network. A slow link or a failing server does not make it false. */
  isOnline: boolean
  isForeground: boolean
  /** Server time minus device time. */
  clockOffsetMs: number
}

const initialState: ConnectivityState = { isOnline: true, isForeground: true, clockOffsetMs: 0 }

/** These also make RTK Query refetch, and pause its polling. */
export const {
  onOnline: networkRestored,
  onOffline: networkLost,
  onFocus: appForegrounded,
  onFocusLost: appBackgrounded,
} = baseApi.internalActions

export const serverConnected = createAction('connectivity/serverConnected')

/** Matches the events after which a failed request may succeed. */
export const isRetryTrigger = isAnyOf(networkRestored, appForegrounded, serverConnected)

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    clockOffsetChanged(state, { payload }: PayloadAction<number>) {
      state.clockOffsetMs = payload
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(networkRestored, (state) => ({ ...state, isOnline: true }))
      .addCase(networkLost, (state) => ({ ...state, isOnline: false }))
      .addCase(appForegrounded, (state) => ({ ...state, isForeground: true }))
      .addCase(appBackgrounded, (state) => ({ ...state, isForeground: false }))
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
    selectIsForeground: (state) => state.isForeground,
    selectClockOffsetMs: (state) => state.clockOffsetMs,
  },
})

export const { clockOffsetChanged } = connectivitySlice.actions
export const { selectIsOnline, selectIsForeground, selectClockOffsetMs } = connectivitySlice.selectors

export function getServerTime(): AppThunk<Date> {
  return (_dispatch, getState) => new Date(Date.now() + selectClockOffsetMs(getState()))
}

/** The start of the current day in the device's time zone, as an ISO 8601 string. */
export function getDayStart(): AppThunk<string> {
  return (dispatch) => startOfDay(dispatch(getServerTime())).toISOString()
}
