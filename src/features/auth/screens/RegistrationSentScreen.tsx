import type { ReactNode } from 'react'
import { Text } from 'react-native'

import { Button } from '@/components/ui/Button'
import { DecisionButtons } from '@/components/ui/DecisionButtons'
import { Screen } from '@/components/ui/Screen'
import { ScreenFooter } from '@/components/ui/ScreenFooter'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { StateMessage } from '@/components/ui/StateMessage'
import type { AuthScreenProps } from '@/navigation/types'

import { ConfirmEmailButton } from '../components/ConfirmEmailButton'

export function RegistrationSentScreen({ navigation, route }: AuthScreenProps<'RegistrationSent'>): ReactNode {
  const { email } = route.params
  const footer = (
    <ScreenFooter>
      <Text className="text-center text-caption text-textMuted">Show the administrator that the address is yours.</Text>
      <DecisionButtons>
        <ConfirmEmailButton email={email} />
        <Button label="Back to sign-in" variant="plain" onPress={() => navigation.popToTop()} className="grow" />
      </DecisionButtons>
    </ScreenFooter>
  )
  return (
    <Screen title="Register" onClose={() => navigation.popToTop()} footer={footer}>
      <ScrollContent>
        <StateMessage
          icon="checkmark-circle"
          tone="success"
          title="Request sent"
          message={`An administrator will review it. We’ll email the decision to ${email}.`}
        />
      </ScrollContent>
    </Screen>
  )
}
