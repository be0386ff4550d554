import { useSubmitForm, type SubmitForm } from '@/components/form/useSubmitForm'
import type { User } from '@/services/api/types'

import { registerSchema, type RegisterValues } from './accountSchemas'
import { authApi } from './authApi'

export function useRegisterForm(onRegistered: (user: User) => void): SubmitForm<RegisterValues> {
  const [registerUser] = authApi.useRegisterMutation()

  return useSubmitForm({
    schema: registerSchema,
    defaultValues: { fullName: '', email: '', password: '', phoneNumber: '', companyName: '', supplierCode: '' },
    fieldsByErrorCode: { email_taken: 'email' },
    async onSubmit(registerRequest) {
      onRegistered(await registerUser({ registerRequest }).unwrap())
    },
  })
}
