import type { ReactNode } from 'react'

import { FormSheet } from '@/components/form/FormSheet'
import { useSubmitForm } from '@/components/form/useSubmitForm'
import type { User } from '@/services/api/types'

import { roleSchema } from '../userSchemas'
import { useUpdateUser } from '../useUpdateUser'
import { RoleField } from './RoleField'

export function ChangeRoleSheet({ user, onClose }: { user: User; onClose: () => void }): ReactNode {
  const updateUser = useUpdateUser(user.id)
  const form = useSubmitForm({
    schema: roleSchema,
    defaultValues: { role: user.role ?? 'supplier' },
    onSubmit: (changes) => updateUser(changes).then(onClose),
  })
  return (
    <FormSheet
      title="Change role"
      message={`The change applies to ${user.fullName} at once.`}
      submitLabel="Save role"
      form={form}
      onClose={onClose}
    >
      <RoleField control={form.control} name="role" />
    </FormSheet>
  )
}
