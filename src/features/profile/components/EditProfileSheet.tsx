import type { ReactNode } from 'react'

import { FormSheet } from '@/components/form/FormSheet'
import { FullNameField } from '@/components/form/FullNameField'
import { PhoneNumberField } from '@/components/form/PhoneNumberField'
import { useSubmitForm } from '@/components/form/useSubmitForm'
import { profileSchema } from '@/features/auth/accountSchemas'
import { authApi } from '@/features/auth/authApi'
import { saveUser } from '@/features/auth/sessionThunks'
import { useCurrentUser } from '@/features/auth/useCurrentUser'
import { useAppDispatch } from '@/store/hooks'

export function EditProfileSheet({ onClose }: { onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch()
  const { fullName, phoneNumber } = useCurrentUser()
  const [updateProfile] = authApi.useUpdateProfileMutation()
  const form = useSubmitForm({
    schema: profileSchema,
    defaultValues: { fullName, phoneNumber: phoneNumber ?? '' },
    async onSubmit(updateProfileRequest) {
      await dispatch(saveUser(await updateProfile({ updateProfileRequest }).unwrap()))
      onClose()
    },
  })
  return (
    <FormSheet
      title="Edit your details"
      message="To change your company or role, ask an administrator."
      submitLabel="Save details"
      form={form}
      onClose={onClose}
    >
      <FullNameField control={form.control} name="fullName" onSubmitEditing={() => form.setFocus('phoneNumber')} />
      <PhoneNumberField control={form.control} name="phoneNumber" returnKeyType="done" onSubmitEditing={form.submit} />
    </FormSheet>
  )
}
