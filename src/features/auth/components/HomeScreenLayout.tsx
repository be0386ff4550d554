import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Avatar } from '@/components/ui/Avatar'
import { Screen } from '@/components/ui/Screen'

import { useCurrentUser } from '../useCurrentUser'
import { RolePill } from './RolePill'

type Props = { title: string; overline: string; action?: ReactNode; children: ReactNode }

/** A role's first screen, whose header shows who is signed in. */
export function HomeScreenLayout({ action, ...props }: Props): ReactNode {
  const { fullName, role } = useCurrentUser()
  return (
    <Screen
      {...props}
      leading={<Avatar fullName={fullName} variant="header" />}
      trailing={
        <View className="flex-row items-center gap-1">
          {action}
          <RolePill role={role} />
        </View>
      }
    />
  )
}
