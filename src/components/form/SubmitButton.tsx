import type { ReactNode } from 'react'
import { View } from 'react-native'

import type { SubmitState } from './useSubmitForm'
import { ErrorBanner } from '../feedback/ErrorBanner'
import { Button } from '../ui/Button'

type Props = {
  form: SubmitState
  label: string
  isDisabled?: boolean
  /** Further buttons in the same row. */
  children?: ReactNode
}

/** The form's primary button, under the error of its last attempt. */
export function SubmitButton({ form, label, isDisabled, children }: Props): ReactNode {
  return (
    <>
      <ErrorBanner error={form.error} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="grow"
          label={label}
          isLoading={form.isSubmitting}
          isDisabled={isDisabled}
          onPress={form.submit}
        />
        {children}
      </View>
    </>
  )
}
