import type { ReactNode } from 'react'

import { FormSheet } from '@/components/form/FormSheet'
import { useSubmitForm } from '@/components/form/useSubmitForm'
import type { User } from '@/services/api/types'
import { joinDetails } from '@/utils/text'

import { usersApi } from '../usersApi'
import { roleSchema } from '../userSchemas'
import { RoleField } from './RoleField'

export function ApproveSheet({ user, onClose }: { user: User; onClose: () => void }): ReactNode {
  const [approveUser] = usersApi.useApproveUserMutation()
  const form = useSubmitForm({
    schema: roleSchema,
    defaultValues: { role: 'supplier' },
    onSubmit: (approveUserRequest) => approveUser({ userId: user.id, approveUserRequest }).unwrap().then(onClose),
  })
  return (
    <FormSheet
      title={`Approve ${user.fullName}`}
      message={joinDetails(user.companyName, user.email)}
      submitLabel="Approve account"
      form={form}
      onClose={onClose}
    >
      <RoleField control={form.control} name="role" />
    </FormSheet>
  )
}
