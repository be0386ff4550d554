import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import type { Tone } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import { Icon, type IconName } from './Icon'
import { TextButton, type Action } from './TextButton'

export type BannerProps = { tone: Tone; icon: IconName; title?: string; message: string; action?: Action }

export function Banner({ tone, icon, title, message, action }: BannerProps): ReactNode {
  const colors = useColors()
  return (
    <View
      role="alert"
      aria-live="polite"
      className="flex-row items-center gap-2.5 rounded-xl px-3"
      style={{ backgroundColor: colors[`${tone}Fill`] }}
    >
      <Icon name={icon} color={`${tone}Text`} />
      <Text className="flex-1 py-2.5 text-secondary" style={{ color: colors[`${tone}Text`] }}>
        {title !== undefined && <Text className="font-bold">{title}. </Text>}
        {message}
      </Text>
      {action && <TextButton {...action} color={`${tone}Text`} />}
    </View>
  )
}
