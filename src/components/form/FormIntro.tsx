import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { useWindowLayout } from '@/theme/useWindowLayout'

import type { IconName } from '../ui/Icon'
import { IconBadge } from '../ui/IconBadge'

export function FormIntro({ icon, title, message }: { icon: IconName; title: string; message: string }): ReactNode {
  const { isCompact, isNarrow } = useWindowLayout()
  return (
    <View className="gap-2">
      {!isCompact && !isNarrow && (
        <View className="py-2">
          <IconBadge icon={icon} tone="error" size={56} />
        </View>
      )}
      <Text role="heading" className="text-title font-bold text-textPrimary">
        {title}
      </Text>
      <Text className="text-body text-textSecondary">{message}</Text>
    </View>
  )
}
