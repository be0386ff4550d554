import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Avatar } from '@/components/ui/Avatar'
import { Screen } from '@/components/ui/Screen'
import { useWindowLayout } from '@/theme/useWindowLayout'

import { useCurrentUser } from '../useCurrentUser'
import { RolePill } from './RolePill'

type Props = { title: string; overline: string; action?: ReactNode; children: ReactNode }

/** A role's first screen, whose header shows who is signed in where there is room. */
export function HomeScreenLayout({ action, ...props }: Props): ReactNode {
  const { fullName, role } = useCurrentUser()
  const { isNarrow } = useWindowLayout()
  return (
    <Screen
      {...props}
      leading={!isNarrow && <Avatar fullName={fullName} variant="header" />}
      trailing={
        <View className="flex-row items-center gap-1">
          {action}
          {!isNarrow && <RolePill role={role} />}
        </View>
      }
    />
  )
}
