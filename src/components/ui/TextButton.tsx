import type { ReactNode } from 'react'
import { Pressable, Text } from 'react-native'

import type { ColorName } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

export type Action = { label: string; onPress: () => void }

type Props = Action & { accessibilityLabel?: string; color?: ColorName }

export function TextButton({ label, onPress, accessibilityLabel = label, color = 'brandText' }: Props): ReactNode {
  const colors = useColors()
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      className="min-h-11 min-w-11 items-center justify-center px-1 active:opacity-50"
    >
      <Text className="text-secondary font-bold" style={{ color: colors[color] }}>
        {label}
      </Text>
    </Pressable>
  )
}
