import { hide as hideSplashScreen } from 'expo-splash-screen'
import { useEffect, type ReactNode } from 'react'
import type { FallbackProps } from 'react-error-boundary'

import { Screen } from '../ui/Screen'
import { ScrollContent } from '../ui/ScrollContent'
import { StateMessage } from '../ui/StateMessage'

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  // The error can precede the first screen.
  useEffect(() => hideSplashScreen(), [])

  return (
    <Screen title="Flareline">
      <ScrollContent>
        <StateMessage
          icon="warning-outline"
          tone="error"
          title="Something went wrong"
          message="This screen couldn’t be shown. Your drafts are safe."
          action={{ label: 'Back to start', onPress: resetErrorBoundary }}
        />
      </ScrollContent>
    </Screen>
  )
}
