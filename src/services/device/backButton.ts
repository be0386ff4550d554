import { BackHandler } from 'react-native'

export type BackButton = {
  /** Calls `listener` instead of the default action, until the returned function is called. */
  intercept: (listener: () => void) => () => void
}

export const nativeBackButton: BackButton = {
  intercept(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener()
      return true
    })
    return () => subscription.remove()
  },
}
