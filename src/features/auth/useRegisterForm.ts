import { useSubmitForm, type SubmitForm } from '@/components/form/useSubmitForm'
import type { User } from '@/services/api/types'

import { registerSchema, type RegisterValues } from './accountSchemas'
import { useRegisterMutation } from './authApi'

export function useRegisterForm(onRegistered: (user: User) => void): SubmitForm<RegisterValues> {
  const [registerUser] = useRegisterMutation()

  return useSubmitForm({
    schema: registerSchema,
    defaultValues: { fullName: '', email: '', password: '', companyName: '', supplierCode: '' },
    fieldsByErrorCode: { email_taken: 'email' },
    async onSubmit(registerRequest) {
      onRegistered(await registerUser({ registerRequest }).unwrap())
    },
  })
}
