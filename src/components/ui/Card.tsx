import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { SHADOWS } from '@/theme/tokens'

const CARD_CLASS_NAME = 'rounded-2xl border bg-surface p-4'

type Props = { children: ReactNode; className?: string }

export function Card({ children, className }: Props): ReactNode {
  return (
    <View className={clsx(CARD_CLASS_NAME, 'border-border', className)} style={SHADOWS.card}>
      {children}
    </View>
  )
}

type PressableCardProps = Props & { onPress: () => void; isSelected?: boolean; accessibilityLabel?: string }

export function PressableCard({
  children,
  className,
  onPress,
  isSelected = false,
  accessibilityLabel,
}: PressableCardProps): ReactNode {
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      className={clsx(
        CARD_CLASS_NAME,
        'active:opacity-75',
        isSelected ? 'border-2 border-brandText p-[15px]' : 'border-border',
        className,
      )}
      style={SHADOWS.card}
    >
      {children}
    </Pressable>
  )
}
