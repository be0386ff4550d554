import type { ReactNode } from 'react'

import { FormSheet } from '@/components/form/FormSheet'
import { PasswordField } from '@/components/form/PasswordField'
import { useSubmitForm } from '@/components/form/useSubmitForm'
import { deleteAccountSchema } from '@/features/auth/accountSchemas'
import { useAppDispatch } from '@/store/hooks'

import { deleteAccount } from '../deleteAccount'

export function DeleteAccountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch()
  const form = useSubmitForm({
    schema: deleteAccountSchema,
    defaultValues: { password: '' },
    fieldsByErrorCode: { wrong_password: 'password' },
    onSubmit: (request) => dispatch(deleteAccount(request)),
  })
  return (
    <FormSheet
      title="Delete your account?"
      message="Your access, email address, phone number and anything unsent are removed for good. Reports and updates that you sent stay on record, with your name."
      submitLabel="Delete for good"
      form={form}
      onClose={onClose}
    >
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
    </FormSheet>
  )
}
