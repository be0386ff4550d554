import type { ReactNode } from 'react'
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form'
import { Text } from 'react-native'

import { ChoiceTiles } from '@/components/ui/ChoiceTiles'
import { Field } from '@/components/ui/Field'
import { ROLE_CHOICES } from '@/features/auth/roles'
import type { Role } from '@/services/api/types'

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  supplier: 'Files reports and sees only their own.',
  monitor: 'Sees every supplier’s reports, posts updates and closes incidents.',
  admin: 'Does everything a monitor does, and manages accounts.',
}

type Props<Values extends FieldValues> = { control: Control<Values>; name: FieldPathByValue<Values, Role> }

export function RoleField<Values extends FieldValues>({ control, name }: Props<Values>): ReactNode {
  const { field } = useController({ control, name })
  const role: Role = field.value
  return (
    <Field label="Role">
      <ChoiceTiles label="Role" choices={ROLE_CHOICES} value={role} onChange={field.onChange} />
      <Text className="text-caption text-textSecondary">{ROLE_DESCRIPTIONS[role]}</Text>
    </Field>
  )
}
