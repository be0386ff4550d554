import { createAction, createSlice, isAnyOf } from '@reduxjs/toolkit'

import { baseApi } from '@/services/api/baseApi'

type ConnectivityState = {
  /** The device has a network. A slow link or a failing server does not make it false. */
  isOnline: boolean
  isForeground: boolean
}

const initialState: ConnectivityState = { isOnline: true, isForeground: true }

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
  reducers: {},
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
  },
})

export const { selectIsOnline, selectIsForeground } = connectivitySlice.selectors
