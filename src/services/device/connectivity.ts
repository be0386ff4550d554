import { addEventListener, configure, refresh } from '@react-native-community/netinfo'
import { AppState } from 'react-native'

export type Connectivity = {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void
}

export const netInfoConnectivity: Connectivity = {
  subscribe(listener) {
    // The default probe asks a third-party host, which a plant network may block while the server is reachable.
    configure({ reachabilityShouldRun: () => false })
    const removeListener = addEventListener(({ isConnected }) => listener(isConnected !== false))
    // iOS sends no network event to an app in the background, as while the user joins a network in Settings.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refresh()
    })
    return () => {
      removeListener()
      appStateSubscription.remove()
    }
  },
}
