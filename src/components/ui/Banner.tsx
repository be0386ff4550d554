import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { useAnnouncement } from '@/hooks/useAnnouncement'
import type { Tone } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import { Icon, type IconName } from './Icon'
import { TextButton, type Action } from './TextButton'

export type BannerProps = {
  tone: Tone
  icon: IconName
  title?: string
  message: string
  action?: Action
  /** Set for an error or an outcome, and not for a banner that is part of the screen's content. */
  isAnnounced?: boolean
}

/** The action moves under the message when it would leave the message too narrow. */
export function Banner({ tone, icon, title, message, action, isAnnounced = false }: BannerProps): ReactNode {
  const colors = useColors()
  const prefix = title === undefined ? '' : `${title}. `
  useAnnouncement(isAnnounced ? prefix + message : null)
  return (
    <View
      role="alert"
      aria-live="polite"
      className="flex-row flex-wrap items-center gap-x-2.5 rounded-xl px-3"
      style={{ backgroundColor: colors[`${tone}Fill`] }}
    >
      <Icon name={icon} color={`${tone}Text`} />
      <Text className="grow basis-40 py-2.5 text-secondary" style={{ color: colors[`${tone}Text`] }}>
        <Text className="font-bold">{prefix}</Text>
        {message}
      </Text>
      {action && (
        <View className="ml-auto">
          <TextButton {...action} color={`${tone}Text`} />
        </View>
      )}
    </View>
  )
}
