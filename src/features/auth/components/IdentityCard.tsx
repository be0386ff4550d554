import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Avatar } from '@/components/ui/Avatar'
import { Card } from '@/components/ui/Card'
import type { User } from '@/services/api/types'

import { RolePill } from './RolePill'

export function IdentityCard({ user, extraPill }: { user: User; extraPill?: ReactNode }): ReactNode {
  return (
    <Card className="flex-row items-center gap-4">
      <Avatar fullName={user.fullName} variant="profile" />
      <View className="flex-1">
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
