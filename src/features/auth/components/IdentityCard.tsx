import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Avatar } from '@/components/ui/Avatar'
import { Card } from '@/components/ui/Card'
import type { User } from '@/services/api/types'
import { useWindowLayout } from '@/theme/useWindowLayout'

import { RolePill } from './RolePill'

export function IdentityCard({ user, extraPill }: { user: User; extraPill?: ReactNode }): ReactNode {
  const { isNarrow } = useWindowLayout()
  return (
    <Card className={clsx('gap-4', !isNarrow && 'flex-row items-center')}>
      <Avatar fullName={user.fullName} variant="profile" />
      <View className={clsx(!isNarrow && 'flex-1')}>
        <Text className="text-title font-bold text-textPrimary">{user.fullName}</Text>
        <Text selectable className="text-secondary text-textSecondary">
          {user.email}
        </Text>
        <View className="mt-2 flex-row flex-wrap gap-2">
          <RolePill role={user.role} />
          {extraPill}
        </View>
      </View>
    </Card>
  )
}
