import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'

import { ConfirmEmailScreen } from '@/features/auth/screens/ConfirmEmailScreen'
import { ForgotPasswordScreen } from '@/features/auth/screens/ForgotPasswordScreen'
import { RegisterScreen } from '@/features/auth/screens/RegisterScreen'
import { RegistrationSentScreen } from '@/features/auth/screens/RegistrationSentScreen'
import { ResetPasswordScreen } from '@/features/auth/screens/ResetPasswordScreen'
import { SignInScreen } from '@/features/auth/screens/SignInScreen'

import type { AuthStackParamList } from './types'

const Stack = createNativeStackNavigator<AuthStackParamList>()

export function AuthNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="RegistrationSent" component={RegistrationSentScreen} />
      <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
      <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </Stack.Navigator>
  )
}
