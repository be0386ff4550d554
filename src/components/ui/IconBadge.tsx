import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { Tone } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import { Icon, type IconName } from './Icon'

type Props = { icon: IconName; tone: Tone; size?: number; shape?: 'square' | 'circle' }

export function IconBadge({ icon, tone, size = 44, shape = 'square' }: Props): ReactNode {
  const colors = useColors()
  return (
    <View
      className={clsx('items-center justify-center', shape === 'circle' ? 'rounded-full' : 'rounded-xl')}
      style={{ width: size, height: size, backgroundColor: colors[`${tone}Fill`] }}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={`${tone}Text`} />
    </View>
  )
}
