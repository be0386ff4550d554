import type { ReactNode } from 'react'

import { Screen } from '@/components/ui/Screen'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { StateMessage } from '@/components/ui/StateMessage'
import type { AuthScreenProps } from '@/navigation/types'

export function RegistrationSentScreen({ navigation, route }: AuthScreenProps<'RegistrationSent'>): ReactNode {
  return (
    <Screen title="Register" onClose={() => navigation.popToTop()}>
      <ScrollContent>
        <StateMessage
          icon="checkmark-circle"
          tone="success"
          title="Request sent"
          message={`You can sign in as ${route.params.email} once an administrator has approved your account.`}
          action={{ label: 'Back to sign-in', onPress: () => navigation.popToTop() }}
        />
      </ScrollContent>
    </Screen>
  )
}
