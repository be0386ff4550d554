import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import type { IconName } from '../ui/Icon'
import { IconBadge } from '../ui/IconBadge'

export function FormIntro({ icon, title, message }: { icon: IconName; title: string; message: string }): ReactNode {
  return (
    <View className="gap-2 py-2">
      <IconBadge icon={icon} tone="error" size={56} />
      <Text role="heading" className="mt-2 text-title font-bold text-textPrimary">
        {title}
      </Text>
      <Text className="text-body text-textSecondary">{message}</Text>
    </View>
  )
}
