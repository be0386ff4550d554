import type { NavigationProp } from '@react-navigation/native'

import type { AuthStackParamList } from '@/navigation/types'

/** Mounts a new Sign-in screen, because the error of an earlier attempt would hide `notice`. */
export function returnToSignIn(navigation: Pick<NavigationProp<AuthStackParamList>, 'reset'>, notice: string): void {
  navigation.reset({ routes: [{ name: 'SignIn', params: { notice } }] })
}
