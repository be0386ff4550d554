import type { ReactNode } from 'react'
import { Text } from 'react-native'

import { Avatar } from '@/components/ui/Avatar'
import { PressableCard } from '@/components/ui/Card'
import { CardFooter } from '@/components/ui/CardFooter'
import { CardHeading } from '@/components/ui/CardHeading'
import { Pill } from '@/components/ui/Pill'
import { ROLE_APPEARANCES } from '@/features/auth/roles'
import type { User } from '@/services/api/types'

import { USER_STATUS_APPEARANCES } from '../userStatuses'

type Props = { user: User; isSelected: boolean; onPress: (userId: string) => void }

export function UserCard({ user, isSelected, onPress }: Props): ReactNode {
  return (
    <PressableCard isSelected={isSelected} onPress={() => onPress(user.id)} className="gap-3">
      <CardHeading
        leading={<Avatar fullName={user.fullName} />}
        title={user.fullName}
        titleLineCount={2}
        subtitle={user.companyName}
        subtitleLineCount={1}
        trailing={<Pill {...USER_STATUS_APPEARANCES[user.status]} />}
      />
      <CardFooter text={user.email}>
        <Text className="text-caption text-textMuted">{user.role ? ROLE_APPEARANCES[user.role].label : 'No role'}</Text>
      </CardFooter>
    </PressableCard>
  )
}
