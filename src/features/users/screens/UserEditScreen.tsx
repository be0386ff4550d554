import type { ReactNode } from 'react'

import type { AppScreenProps } from '@/navigation/types'

import { UserEdit } from '../components/UserEdit'

export function UserEditScreen({ navigation, route }: AppScreenProps<'UserEdit'>): ReactNode {
  return <UserEdit userId={route.params.userId} onBack={() => navigation.goBack()} />
}
