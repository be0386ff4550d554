import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { Pressable, Text, useWindowDimensions, View, type PressableProps } from 'react-native'

import { useWindowLayout } from '@/theme/useWindowLayout'

import { Icon, type IconName } from './Icon'

const LABEL_MAX_WIDTH = 220

type Props = PressableProps & { label: string; isSelected: boolean; trailingIcon?: IconName }

export function Chip({ label, isSelected, trailingIcon, ...pressableProps }: Props): ReactNode {
  const { fontScale } = useWindowDimensions()
  const { isNarrow } = useWindowLayout()
  return (
    <Pressable
      aria-label={label}
      className="min-h-11 max-w-full justify-center py-1 active:opacity-75"
      {...pressableProps}
    >
      <View
        className={clsx(
          'min-h-9 min-w-11 flex-row items-center justify-center gap-1.5 rounded-3xl border px-3 py-1',
          isSelected ? 'border-brand bg-brand' : 'border-borderStrong bg-surface',
        )}
      >
        <Text
          numberOfLines={isNarrow ? 2 : 1}
          style={{ maxWidth: LABEL_MAX_WIDTH * fontScale }}
          className={clsx('shrink text-secondary font-semibold', isSelected ? 'text-onBrand' : 'text-textPrimary')}
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={isSelected ? 'onBrand' : 'textMuted'} />}
      </View>
    </Pressable>
  )
}
