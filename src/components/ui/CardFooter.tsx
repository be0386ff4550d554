import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { useWindowLayout } from '@/theme/useWindowLayout'

import { Icon } from './Icon'

export function CardFooter({ text, children }: { text: string; children: ReactNode }): ReactNode {
  const { isNarrow } = useWindowLayout()
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-1.5 border-t border-border pt-3">
      <Text
        numberOfLines={1}
        className={clsx('text-caption font-semibold text-textMuted', isNarrow ? 'w-full' : 'flex-1')}
      >
        {text}
      </Text>
      {children}
      <Icon name="chevron-forward" size={16} />
    </View>
  )
}
