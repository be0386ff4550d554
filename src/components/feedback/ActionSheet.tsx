import type { ReactNode } from 'react'

import { useAsyncAction } from '@/hooks/useAsyncAction'

import { ErrorBanner } from './ErrorBanner'
import { ConfirmSheet } from '../ui/ConfirmSheet'

type Props = {
  title: string
  message: string
  confirmLabel: string
  action: () => Promise<unknown>
  onClose: () => void
  children?: ReactNode
}

/** Confirms an action that can fail. It closes on success and otherwise shows the error. */
export function ActionSheet({ action, children, ...sheetProps }: Props): ReactNode {
  const { run, isRunning, error } = useAsyncAction(() => action().then(sheetProps.onClose))
  return (
    <ConfirmSheet {...sheetProps} isLoading={isRunning} onConfirm={run}>
      {children}
      <ErrorBanner error={error} />
    </ConfirmSheet>
  )
}
