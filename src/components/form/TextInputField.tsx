import type { ReactNode } from 'react'
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form'

import { countCodePoints } from '@/utils/text'

import { Field } from '../ui/Field'
import { Input, type InputProps } from '../ui/Input'

export type TextInputFieldProps<Values extends FieldValues> = InputProps & {
  control: Control<Values>
  name: FieldPathByValue<Values, string>
  label: string
  hint?: string
  /** Replaces the hint with a character count. Longer text is reported as an error, never truncated. */
  counterLimit?: number
}

export function TextInputField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  counterLimit,
  ...inputProps
}: TextInputFieldProps<Values>): ReactNode {
  const { field, fieldState } = useController({ control, name })
  const { ref, onChange } = field
  const text: string = field.value
  return (
    <Field
      label={label}
      hint={counterLimit === undefined ? hint : `${countCodePoints(text.trim())} / ${counterLimit}`}
      error={fieldState.error?.message}
    >
      <Input
        ref={ref}
        aria-label={label}
        value={text}
        onChangeText={onChange}
        isInvalid={fieldState.invalid}
        returnKeyType={inputProps.multiline ? 'default' : 'next'}
        submitBehavior={inputProps.multiline ? 'newline' : 'submit'}
        {...inputProps}
      />
    </Field>
  )
}
