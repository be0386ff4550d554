import type { ReactNode } from 'react'
import type { FieldValues } from 'react-hook-form'

import { TextInputField, type TextInputFieldProps } from './TextInputField'

export function FullNameField<Values extends FieldValues>(
  props: Omit<TextInputFieldProps<Values>, 'label'>,
): ReactNode {
  return (
    <TextInputField label="Full name" icon="person-outline" autoComplete="name" autoCapitalize="words" {...props} />
  )
}
