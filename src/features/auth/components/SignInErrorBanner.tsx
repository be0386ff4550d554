import type { ReactNode } from 'react'

import { ErrorBanner } from '@/components/feedback/ErrorBanner'
import { Banner } from '@/components/ui/Banner'
import { getErrorMessage, type AppErrorData } from '@/services/AppError'

export function SignInErrorBanner({ error }: { error: AppErrorData | null }): ReactNode {
  switch (error?.code) {
    case 'awaiting_approval':
      return (
        <Banner isAnnounced tone="warning" icon="time" title="Awaiting approval" message={getErrorMessage(error)} />
      )
    case 'access_denied':
      return (
        <Banner isAnnounced tone="error" icon="lock-closed" title="Access denied" message={getErrorMessage(error)} />
      )
    default:
      return <ErrorBanner error={error} />
  }
}
