import { useState, type ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'

import { LIMITS } from '@/config/limits'

import { TextInputField, type TextInputFieldProps } from './TextInputField'
import { IconButton } from '../ui/IconButton'

type Props<Values extends FieldValues> = TextInputFieldProps<Values> & { isNew?: boolean }

export function PasswordField<Values extends FieldValues>({ isNew = false, ...props }: Props<Values>): ReactNode {
  const [isVisible, setIsVisible] = useState(false)
  return (
    <TextInputField
      icon="lock-closed-outline"
      hint={isNew ? `${LIMITS.passwordMinLength} or more characters` : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  )
}
