import type { ReactNode } from 'react'

import type { SubmitState } from './useSubmitForm'
import { ErrorBanner } from '../feedback/ErrorBanner'
import { Button } from '../ui/Button'

type Props = { form: SubmitState; label: string; isDisabled?: boolean }

/** The form's primary button, under the error of its last attempt. */
export function SubmitButton({ form, label, isDisabled }: Props): ReactNode {
  return (
    <>
      <ErrorBanner error={form.error} />
      <Button label={label} isLoading={form.isSubmitting} isDisabled={isDisabled} onPress={form.submit} />
    </>
  )
}
