import type { ReactNode } from 'react'

import { FormSheet } from '@/components/form/FormSheet'
import { TextInputField } from '@/components/form/TextInputField'
import { useSubmitForm } from '@/components/form/useSubmitForm'
import type { User } from '@/services/api/types'

import { usersApi } from '../usersApi'
import { rejectionSchema } from '../userSchemas'

export function RejectSheet({ user, onClose }: { user: User; onClose: () => void }): ReactNode {
  const [rejectUser] = usersApi.useRejectUserMutation()
  const form = useSubmitForm({
    schema: rejectionSchema,
    defaultValues: { reason: '' },
    onSubmit: (rejectUserRequest) => rejectUser({ userId: user.id, rejectUserRequest }).unwrap().then(onClose),
  })
  return (
    <FormSheet
      title={`Reject ${user.fullName}?`}
      message="They won’t be able to sign in or report an emergency. They get an email with your reason."
      submitLabel="Reject request"
      form={form}
      onClose={onClose}
    >
      <TextInputField control={form.control} name="reason" label="Reason" hint="Optional" multiline />
    </FormSheet>
  )
}
