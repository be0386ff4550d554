import type { ReactNode } from 'react'
import { Pressable } from 'react-native'

import { SHADOWS } from '@/theme/tokens'

import { Icon } from './Icon'
import type { Action } from './TextButton'

export function FloatingButton({ label, onPress }: Action): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="absolute bottom-4 right-5 h-[60px] w-[60px] items-center justify-center rounded-full bg-brand active:opacity-75"
      style={SHADOWS.brand}
    >
      <Icon name="add" size={32} color="onBrand" />
    </Pressable>
  )
}
