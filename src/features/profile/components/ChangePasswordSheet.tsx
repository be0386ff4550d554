import type { ReactNode } from 'react'

import { FormSheet } from '@/components/form/FormSheet'
import { PasswordField } from '@/components/form/PasswordField'
import { useSubmitForm } from '@/components/form/useSubmitForm'
import { changePasswordSchema } from '@/features/auth/accountSchemas'
import { authApi } from '@/features/auth/authApi'

export function ChangePasswordSheet({ onChanged, onClose }: { onChanged: () => void; onClose: () => void }): ReactNode {
  const [changePassword] = authApi.useChangePasswordMutation()
  const form = useSubmitForm({
    schema: changePasswordSchema,
    defaultValues: { currentPassword: '', newPassword: '' },
    fieldsByErrorCode: { wrong_password: 'currentPassword' },
    onSubmit: (changePasswordRequest) => changePassword({ changePasswordRequest }).unwrap().then(onChanged),
  })
  return (
    <FormSheet
      title="Change password"
      message="You will be signed out on your other devices."
      submitLabel="Save password"
      form={form}
      onClose={onClose}
    >
      <PasswordField
        control={form.control}
        name="currentPassword"
        label="Current password"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        isNew
        returnKeyType="done"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  )
}
