import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { FirstLineIcon } from './FirstLineIcon'
import type { IconName } from './Icon'

export function IconText({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="flex-row gap-2">
      <FirstLineIcon name={icon} />
      <Text selectable className="flex-1 text-secondary text-textPrimary">
        {text}
      </Text>
    </View>
  )
}
