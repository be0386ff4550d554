import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'

import { TextInputField, type TextInputFieldProps } from './TextInputField'

export function PhoneNumberField<Values extends FieldValues>(
  props: Omit<TextInputFieldProps<Values>, 'label'>,
): ReactNode {
  return (
    <TextInputField
      label="Phone number"
      hint="Optional"
      icon="call-outline"
      placeholder="With country code"
      inputMode="tel"
      autoComplete="tel"
      {...props}
    />
  )
}
