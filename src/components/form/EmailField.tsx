import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'

import { TextInputField, type TextInputFieldProps } from './TextInputField'

export function EmailField<Values extends FieldValues>(props: Omit<TextInputFieldProps<Values>, 'label'>): ReactNode {
  return (
    <TextInputField
      label="Email"
      icon="mail-outline"
      placeholder="name@company.com"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  )
}
