import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import type { IconName } from './Icon'
import { IconBadge } from './IconBadge'

type Props = { icon: IconName; label: string; value: string }

export function DetailRow({ icon, label, value }: Props): ReactNode {
  return (
    <View accessible className="flex-row items-center gap-3">
      <IconBadge icon={icon} tone="neutral" size={36} />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text className="text-body font-semibold text-textPrimary">{label}</Text>
        <Text className="max-w-full text-secondary text-textSecondary">{value}</Text>
      </View>
    </View>
  )
}
