import { useSubmitForm, type SubmitForm } from '@/components/form/useSubmitForm'
import { useAppDispatch, useAppSelector } from '@/store/hooks'

import { signInSchema, type SignInValues } from './accountSchemas'
import { authApi } from './authApi'
import { selectEndError } from './sessionSlice'
import { completeSignIn } from './sessionThunks'

export function useSignInForm(): SubmitForm<SignInValues> {
  const dispatch = useAppDispatch()
  const endError = useAppSelector(selectEndError)
  const [logIn, { isUninitialized }] = authApi.useLoginMutation()

  const form = useSubmitForm({
    schema: signInSchema,
    defaultValues: { email: '', password: '' },
    async onSubmit(loginRequest) {
      await dispatch(completeSignIn(await logIn({ loginRequest }).unwrap()))
    },
  })

  return { ...form, error: isUninitialized ? endError : form.error }
}
