import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Icon, type IconName } from './Icon'

export function IconText({ icon, text }: { icon: IconName; text: string }): ReactNode {
  return (
    <View className="flex-row gap-2">
      <View className="pt-px">
        <Icon name={icon} size={17} />
      </View>
      <Text selectable className="flex-1 text-secondary text-textPrimary">
        {text}
      </Text>
    </View>
  )
}
