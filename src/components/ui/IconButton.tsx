import type { ReactNode } from 'react'
import { Pressable } from 'react-native'

import type { ColorName } from '@/theme/tokens'

import { Icon, type IconName } from './Icon'

type Props = { icon: IconName; label: string; color?: ColorName; onPress: () => void }

export function IconButton({ icon, label, color, onPress }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="h-11 w-11 items-center justify-center rounded-full active:opacity-50"
    >
      <Icon name={icon} size={24} color={color} />
    </Pressable>
  )
}
