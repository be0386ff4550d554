import { useSubmitForm, type SubmitForm } from '@/components/form/useSubmitForm'

import { emailCodeSchema } from './accountSchemas'
import { authApi } from './authApi'

export function useRequestConfirmationCode(email: string): () => Promise<unknown> {
  const [requestEmailConfirmation] = authApi.useRequestEmailConfirmationMutation()
  return () => requestEmailConfirmation({ emailCodeRequest: { email } }).unwrap()
}

export function useConfirmEmailForm(email: string, onConfirmed: () => void): SubmitForm<{ code: string }> {
  const [confirmEmail] = authApi.useConfirmEmailMutation()
  return useSubmitForm({
    schema: emailCodeSchema,
    defaultValues: { code: '' },
    fieldsByErrorCode: { invalid_code: 'code' },
    onSubmit: ({ code }) => confirmEmail({ confirmEmailRequest: { email, code } }).unwrap().then(onConfirmed),
  })
}
