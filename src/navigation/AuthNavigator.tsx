import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ReactNode } from 'react'

import { RegisterScreen } from '@/features/auth/screens/RegisterScreen'
import { RegistrationSentScreen } from '@/features/auth/screens/RegistrationSentScreen'
import { SignInScreen } from '@/features/auth/screens/SignInScreen'

import type { AuthStackParamList } from './types'

const Stack = createNativeStackNavigator<AuthStackParamList>()

export function AuthNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Register" component={RegisterScreen} />
      <Stack.Screen name="RegistrationSent" component={RegistrationSentScreen} />
    </Stack.Navigator>
  )
}
