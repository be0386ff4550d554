import type { ReactNode } from 'react'
import { FormProvider } from 'react-hook-form'
import { Text } from 'react-native'

import { EmailField } from '@/components/form/EmailField'
import { FormScreen } from '@/components/form/FormScreen'
import { FullNameField } from '@/components/form/FullNameField'
import { PasswordField } from '@/components/form/PasswordField'
import { PhoneNumberField } from '@/components/form/PhoneNumberField'
import { SubmitButton } from '@/components/form/SubmitButton'
import { UnsavedChangesGuard } from '@/components/form/UnsavedChangesGuard'
import type { AuthScreenProps } from '@/navigation/types'

import { CompanyFields } from '../components/CompanyFields'
import { useRegisterForm } from '../useRegisterForm'

export function RegisterScreen({ navigation }: AuthScreenProps<'Register'>): ReactNode {
  const form = useRegisterForm(({ email }) => navigation.replace('RegistrationSent', { email }))
  const { control, setFocus } = form
  return (
    <FormScreen
      title="Register"
      onBack={() => navigation.goBack()}
      footer={<SubmitButton form={form} label="Request access" />}
    >
      <Text className="text-body text-textSecondary">
        An administrator checks every request before you can sign in.
      </Text>
      <FullNameField control={control} name="fullName" onSubmitEditing={() => setFocus('email')} />
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        isNew
        onSubmitEditing={() => setFocus('phoneNumber')}
      />
      <PhoneNumberField control={control} name="phoneNumber" onSubmitEditing={() => setFocus('companyName')} />
      <FormProvider {...form}>
        <CompanyFields onSubmit={form.submit} />
      </FormProvider>
      <UnsavedChangesGuard form={form} />
    </FormScreen>
  )
}
