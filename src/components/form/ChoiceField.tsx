import type { ReactNode } from 'react'
import { Controller, type Control, type FieldValues, type Path, type PathValue } from 'react-hook-form'

import { PickerField } from './PickerField'
import { ChoiceTiles, type Choice } from '../ui/ChoiceTiles'

type Props<Values extends FieldValues, Name extends Path<Values>> = {
  control: Control<Values>
  name: Name
  label: string
  choices: Choice<PathValue<Values, Name>>[]
  /** A second tap on the selected choice resets the value to null. */
  isOptional?: boolean
}

export function ChoiceField<Values extends FieldValues, Name extends Path<Values>>({
  control,
  name,
  label,
  choices,
  isOptional = false,
}: Props<Values, Name>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <PickerField
          ref={field.ref}
          label={label}
          hint={isOptional ? 'Optional' : undefined}
          error={fieldState.error?.message}
        >
          <ChoiceTiles
            label={label}
            choices={choices}
            value={field.value}
            onChange={(value) => field.onChange(isOptional && value === field.value ? null : value)}
          />
        </PickerField>
      )}
    />
  )
}
