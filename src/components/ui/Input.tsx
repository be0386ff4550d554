import { clsx } from 'clsx'
import { useState, type ComponentProps, type ReactNode } from 'react'
import { TextInput, View } from 'react-native'

import { useColors } from '@/theme/useColors'

import { Icon, type IconName } from './Icon'

export type InputProps = Omit<ComponentProps<typeof TextInput>, 'onFocus' | 'onBlur'> & {
  icon?: IconName
  trailing?: ReactNode
  isInvalid?: boolean
}

export function Input({ icon, trailing, isInvalid = false, ...inputProps }: InputProps): ReactNode {
  const colors = useColors()
  const [isFocused, setIsFocused] = useState(false)
  const validBorder = isFocused ? 'border-textSecondary' : 'border-borderStrong'
  return (
    <View
      className={clsx(
        'flex-row items-center gap-2.5 rounded-2xl border bg-surface pl-3.5 pr-1',
        isInvalid ? 'border-errorText' : validBorder,
      )}
    >
      {icon && <Icon name={icon} />}
      <TextInput
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.brandText}
        disableFullscreenUI
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        // No line height: iOS would draw single-line text below the vertical center.
        className={clsx(
          'min-w-0 flex-1 py-3 pl-0 pr-2.5 text-[16px] text-textPrimary',
          inputProps.multiline ? 'max-h-48 min-h-24' : 'min-h-[50px]',
        )}
        {...inputProps}
      />
      {trailing}
    </View>
  )
}
