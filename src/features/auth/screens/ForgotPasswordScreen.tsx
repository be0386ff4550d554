import type { ReactNode } from 'react'

import { EmailField } from '@/components/form/EmailField'
import { FormIntro } from '@/components/form/FormIntro'
import { FormScreen } from '@/components/form/FormScreen'
import { SubmitButton } from '@/components/form/SubmitButton'
import type { AuthScreenProps } from '@/navigation/types'

import { useForgotPasswordForm } from '../usePasswordResetForms'

export function ForgotPasswordScreen({ navigation, route }: AuthScreenProps<'ForgotPassword'>): ReactNode {
  const form = useForgotPasswordForm(route.params.email, (email) => navigation.navigate('ResetPassword', { email }))
  return (
    <FormScreen
      title="Forgot Password"
      onBack={() => navigation.goBack()}
      footer={<SubmitButton form={form} label="Email me a code" />}
    >
      <FormIntro
        icon="key-outline"
        title="Reset your password"
        message="Enter your account’s email address, and we’ll send you a code."
      />
      <EmailField control={form.control} name="email" returnKeyType="send" onSubmitEditing={form.submit} />
    </FormScreen>
  )
}
