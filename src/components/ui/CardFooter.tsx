import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Icon } from './Icon'

export function CardFooter({ text, children }: { text: string; children: ReactNode }): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5 border-t border-border pt-3">
      <Text numberOfLines={1} className="flex-1 text-caption font-semibold text-textMuted">
        {text}
      </Text>
      {children}
      <Icon name="chevron-forward" size={16} />
    </View>
  )
}
