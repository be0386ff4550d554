import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import type { Tone } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import { Icon, type IconName } from './Icon'

/** How one value of an enum, such as a status, is shown. */
export type Appearance = { label: string; icon: IconName; tone: Tone }

export function Pill({ label, icon, tone }: Appearance): ReactNode {
  const colors = useColors()
  return (
    <View
      className="max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1"
      style={{ backgroundColor: colors[`${tone}Fill`] }}
    >
      <Icon name={icon} size={14} color={`${tone}Text`} />
      <Text className="shrink text-pill font-bold" style={{ color: colors[`${tone}Text`] }}>
        {label}
      </Text>
    </View>
  )
}
