import type { ReactNode } from 'react'

import { FormIntro } from '@/components/form/FormIntro'
import { FormScreen } from '@/components/form/FormScreen'
import { PasswordField } from '@/components/form/PasswordField'
import { SubmitButton } from '@/components/form/SubmitButton'
import { UnsavedChangesGuard } from '@/components/form/UnsavedChangesGuard'
import type { AuthScreenProps } from '@/navigation/types'

import { EmailCodeField } from '../components/EmailCodeField'
import { returnToSignIn } from '../returnToSignIn'
import { useResetPasswordForm } from '../usePasswordResetForms'

export function ResetPasswordScreen({ navigation, route }: AuthScreenProps<'ResetPassword'>): ReactNode {
  const { email } = route.params
  const form = useResetPasswordForm(email, () => returnToSignIn(navigation, 'Your password has been changed.'))
  return (
    <FormScreen
      title="Forgot Password"
      onBack={() => navigation.goBack()}
      footer={<SubmitButton form={form} label="Set new password" />}
    >
      <FormIntro
        icon="mail-open-outline"
        title="Check your email"
        message={`If ${email} has an account, a code is on its way. A new password signs you out on every other device.`}
      />
      <EmailCodeField
        control={form.control}
        name="code"
        requestCode={form.requestCode}
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <PasswordField
        control={form.control}
        name="newPassword"
        label="New password"
        isNew
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
      <UnsavedChangesGuard form={form} />
    </FormScreen>
  )
}
