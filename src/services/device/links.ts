import { Linking } from 'react-native'

export type Links = {
  /** Calls `listener` with the URL that launched the app, if any, and with each later one. */
  subscribe: (listener: (url: string) => void) => () => void
  /** Rejects when no app handles the URL. */
  openUrl: (url: string) => Promise<void>
}

export const nativeLinks: Links = {
  subscribe(listener) {
    void Linking.getInitialURL().then((url) => url && listener(url))
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url))
    return () => subscription.remove()
  },
  openUrl: (url) => Linking.openURL(url),
}
