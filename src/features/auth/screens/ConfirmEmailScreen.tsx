import type { ReactNode } from 'react'

import { FormIntro } from '@/components/form/FormIntro'
import { FormScreen } from '@/components/form/FormScreen'
import { SubmitButton } from '@/components/form/SubmitButton'
import type { AuthScreenProps } from '@/navigation/types'

import { EmailCodeField } from '../components/EmailCodeField'
import { returnToSignIn } from '../returnToSignIn'
import { useConfirmEmailForm, useRequestConfirmationCode } from '../useEmailConfirmation'

const CONFIRMED_NOTICE = 'Your address is confirmed. We’ll email you the administrator’s decision.'

export function ConfirmEmailScreen({ navigation, route }: AuthScreenProps<'ConfirmEmail'>): ReactNode {
  const { email } = route.params
  const requestCode = useRequestConfirmationCode(email)
  const form = useConfirmEmailForm(email, () => returnToSignIn(navigation, CONFIRMED_NOTICE))
  return (
    <FormScreen
      title="Confirm Email"
      onBack={() => navigation.goBack()}
      footer={<SubmitButton form={form} label="Confirm" />}
    >
      <FormIntro
        icon="mail-open-outline"
        title="Check your email"
        message={`Enter the code that we sent to ${email}.`}
      />
      <EmailCodeField
        control={form.control}
        name="code"
        requestCode={requestCode}
        returnKeyType="go"
        onSubmitEditing={form.submit}
      />
    </FormScreen>
  )
}
