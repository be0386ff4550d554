import type { ReactNode } from 'react'

import type { SubmitState } from './useSubmitForm'
import { ErrorBanner } from '../feedback/ErrorBanner'
import { ConfirmSheet } from '../ui/ConfirmSheet'

type Props = {
  title: string
  message: string
  submitLabel: string
  form: SubmitState
  onClose: () => void
  children?: ReactNode
}

export function FormSheet({ form, submitLabel, children, ...sheetProps }: Props): ReactNode {
  return (
    <ConfirmSheet
      {...sheetProps}
      isDismissible={false}
      confirmLabel={submitLabel}
      isLoading={form.isSubmitting}
      onConfirm={form.submit}
    >
      {children}
      <ErrorBanner error={form.error} />
    </ConfirmSheet>
  )
}
