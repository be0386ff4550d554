import type { ReactNode } from 'react'

import type { SubmitState } from './useSubmitForm'
import { ErrorBanner } from '../feedback/ErrorBanner'
import { Button } from '../ui/Button'
import { ButtonRow } from '../ui/ButtonRow'

type Props = {
  form: SubmitState
  label: string
  isDisabled?: boolean
  leading?: ReactNode
  trailing?: ReactNode
}

/** The form's primary button, under the error of its last attempt. `leading` and `trailing` share its row. */
export function SubmitButton({ form, label, isDisabled, leading, trailing }: Props): ReactNode {
  return (
    <>
      <ErrorBanner error={form.error} />
      <ButtonRow>
        {leading}
        <Button
          className="grow"
          label={label}
          isLoading={form.isSubmitting}
          isDisabled={isDisabled}
          onPress={form.submit}
        />
        {trailing}
      </ButtonRow>
    </>
  )
}
