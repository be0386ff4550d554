import { AppState } from 'react-native'

import { restoreSession, syncSession } from '@/features/auth/sessionThunks'
import { syncDutyPhone } from '@/features/dutyPhone/syncDutyPhone'
import { openNotification } from '@/features/notifications/notificationThunks'
import { parseLink } from '@/navigation/parseLink'
import { observeClockOffset } from '@/services/api/serverClock'

import { clockOffsetChanged, selectClockOffsetMs } from './clockSlice'
import { appBackgrounded, appForegrounded, networkLost, networkRestored, selectIsOnline } from './connectivitySlice'
import type { AppThunk } from './createStore'
import { destinationRequested } from './destinationSlice'

// The Date header has one-second resolution and arrives late, so a smaller change is noise.
const CLOCK_TOLERANCE_MS = 5000

/** Connects the store to the device's events and restores the stored state. Returns the cleanup function. */
export function startApp(): AppThunk<() => void> {
  return (dispatch, getState, { services }) => {
    const unsubscribeClock = observeClockOffset(
      services.httpClient,
      (offsetMs) => void dispatch(saveClockOffset(offsetMs)),
    )

    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') dispatch(appBackgrounded())
      if (appState === 'active') dispatch(appForegrounded())
    })

    const unsubscribeConnectivity = services.connectivity.subscribe((isOnline) => {
      if (isOnline !== selectIsOnline(getState())) dispatch(isOnline ? networkRestored() : networkLost())
    })

    const unsubscribeLinks = services.links.subscribe((url) => {
      const destination = parseLink(url)
      if (destination) dispatch(destinationRequested(destination))
    })

    const unsubscribePush = services.pushGateway.onOpen((payload) => dispatch(openNotification(payload)))

    void dispatch(restoreStoredState())
    void dispatch(syncDutyPhone())

    return () => {
      unsubscribeClock()
      appStateSubscription.remove()
      unsubscribeConnectivity()
      unsubscribeLinks()
      unsubscribePush()
    }
  }
}

function restoreStoredState(): AppThunk {
  return async (dispatch, _getState, { storage }) => {
    dispatch(clockOffsetChanged((await storage.clockOffsetMs.load()) ?? 0))
    await dispatch(restoreSession())
    await dispatch(syncSession())
  }
}

function saveClockOffset(offsetMs: number): AppThunk {
  return async (dispatch, getState, { storage }) => {
    if (Math.abs(offsetMs - selectClockOffsetMs(getState())) < CLOCK_TOLERANCE_MS) return
    dispatch(clockOffsetChanged(offsetMs))
    await storage.clockOffsetMs.trySave(offsetMs)
  }
}
