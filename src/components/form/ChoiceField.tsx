import type { ReactNode } from 'react'
import { Controller, type Control, type FieldValues, type Path, type PathValue } from 'react-hook-form'

import { PickerField } from './PickerField'
import { ChoiceTiles, type Choice } from '../ui/ChoiceTiles'

type Props<Values extends FieldValues, Name extends Path<Values>> = {
  control: Control<Values>
  name: Name
  label: string
  choices: Choice<PathValue<Values, Name>>[]
}

export function ChoiceField<Values extends FieldValues, Name extends Path<Values>>({
  control,
  name,
  label,
  choices,
}: Props<Values, Name>): ReactNode {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <PickerField ref={field.ref} label={label} error={fieldState.error?.message}>
          <ChoiceTiles label={label} choices={choices} value={field.value} onChange={field.onChange} />
        </PickerField>
      )}
    />
  )
}
