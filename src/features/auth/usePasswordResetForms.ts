import { useSubmitForm, type SubmitForm } from '@/components/form/useSubmitForm'
import { useAppDispatch } from '@/store/hooks'

import { forgotPasswordSchema, resetPasswordSchema, type ResetPasswordValues } from './accountSchemas'
import { authApi } from './authApi'
import { completeSignIn } from './sessionThunks'

function useRequestResetCode(): (email: string) => Promise<unknown> {
  const [requestPasswordReset] = authApi.useRequestPasswordResetMutation()
  return (email) => requestPasswordReset({ emailCodeRequest: { email } }).unwrap()
}

export function useForgotPasswordForm(
  defaultEmail: string,
  onCodeSent: (email: string) => void,
): SubmitForm<{ email: string }> {
  const requestResetCode = useRequestResetCode()
  return useSubmitForm({
    schema: forgotPasswordSchema,
    defaultValues: { email: defaultEmail },
    onSubmit: ({ email }) => requestResetCode(email).then(() => onCodeSent(email)),
  })
}

type ResetPasswordForm = SubmitForm<ResetPasswordValues> & { requestCode: () => Promise<unknown> }

/** Signs in with the new password, because the user may be in an emergency. */
export function useResetPasswordForm(email: string, onSignInFailed: () => void): ResetPasswordForm {
  const dispatch = useAppDispatch()
  const requestResetCode = useRequestResetCode()
  const [confirmPasswordReset] = authApi.useConfirmPasswordResetMutation()
  const [logIn] = authApi.useLoginMutation()

  const form = useSubmitForm({
    schema: resetPasswordSchema,
    defaultValues: { code: '', newPassword: '' },
    fieldsByErrorCode: { invalid_code: 'code' },
    async onSubmit({ code, newPassword }) {
      await confirmPasswordReset({ confirmPasswordResetRequest: { email, code, newPassword } }).unwrap()
      const { data } = await logIn({ loginRequest: { email, password: newPassword } })
      if (data) await dispatch(completeSignIn(data))
      else onSignInFailed()
    },
  })

  return { ...form, requestCode: () => requestResetCode(email) }
}
