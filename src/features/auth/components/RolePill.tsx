import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import type { Role } from '@/services/api/types'

import { ROLE_APPEARANCES } from '../roles'

export function RolePill({ role }: { role: Role | null }): ReactNode {
  if (role === null) return null
  return (
    <View className="rounded-full bg-accent px-2.5 py-1">
      <Text maxFontSizeMultiplier={1.4} className="text-pill font-bold text-onAccent">
        {ROLE_APPEARANCES[role].label}
      </Text>
    </View>
  )
}
