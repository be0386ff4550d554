import { useNavigation, type NavigationProp } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { ErrorBanner } from '@/components/feedback/ErrorBanner'
import { Button } from '@/components/ui/Button'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import type { AuthStackParamList } from '@/navigation/types'

import { useRequestConfirmationCode } from '../useEmailConfirmation'

export function ConfirmEmailButton({ email, variant }: { email: string; variant?: 'secondary' }): ReactNode {
  const navigation = useNavigation<NavigationProp<AuthStackParamList>>()
  const requestCode = useRequestConfirmationCode(email)
  const sendCode = useAsyncAction(() => requestCode().then(() => navigation.navigate('ConfirmEmail', { email })))
  return (
    <View className="grow gap-2">
      <ErrorBanner error={sendCode.error} />
      <Button label="Confirm my email" variant={variant} isLoading={sendCode.isRunning} onPress={sendCode.run} />
    </View>
  )
}
