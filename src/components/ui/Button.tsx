import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { ActivityIndicator, Pressable, Text } from 'react-native'

import type { ColorName } from '@/theme/tokens'
import { useColors } from '@/theme/useColors'

import { BrandGradient } from './BrandGradient'
import { Icon, type IconName } from './Icon'

type Variant = 'primary' | 'secondary' | 'danger' | 'plain'

const STYLES: Record<Variant | 'disabled', { className: string; color: ColorName }> = {
  primary: { className: 'bg-brand', color: 'onBrand' },
  secondary: { className: 'border border-borderStrong bg-surface', color: 'textPrimary' },
  danger: { className: 'border border-borderStrong bg-surface', color: 'brandText' },
  plain: { className: 'bg-surface', color: 'textSecondary' },
  disabled: { className: 'bg-neutralFill', color: 'textMuted' },
}

type Props = {
  label: string
  onPress: () => void
  variant?: Variant
  icon?: IconName
  isLoading?: boolean
  isDisabled?: boolean
  accessibilityLabel?: string
  className?: string
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: Props): ReactNode {
  const colors = useColors()
  const style = STYLES[isDisabled ? 'disabled' : variant]
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'min-h-[50px] max-w-full flex-row items-center justify-center gap-2 overflow-hidden rounded-2xl px-4 py-2 active:opacity-75',
        style.className,
        className,
      )}
    >
      {style === STYLES.primary && <BrandGradient />}
      {isLoading && <ActivityIndicator aria-hidden color={colors[style.color]} />}
      {!isLoading && icon && <Icon name={icon} color={style.color} />}
      <Text className="shrink text-center text-control font-bold" style={{ color: colors[style.color] }}>
        {label}
      </Text>
    </Pressable>
  )
}
