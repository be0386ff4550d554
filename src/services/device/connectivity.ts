import { addEventListener, configure } from '@react-native-community/netinfo'

export type Connectivity = {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void
}

export const netInfoConnectivity: Connectivity = {
  subscribe(listener) {
    // The default probe asks a third-party host, which a plant network may block while the server is reachable.
    configure({ reachabilityShouldRun: () => false })
    return addEventListener(({ isConnected }) => listener(isConnected !== false))
  },
}
