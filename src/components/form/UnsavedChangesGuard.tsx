import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native'
import { useState, type ReactNode } from 'react'
import { useFormState, type FieldValues } from 'react-hook-form'

import type { SubmitForm } from './useSubmitForm'
import { ConfirmSheet } from '../ui/ConfirmSheet'

/** Asks before Back discards what was typed into a form that has no draft. */
export function UnsavedChangesGuard<Values extends FieldValues>({ form }: { form: SubmitForm<Values> }): ReactNode {
  const navigation = useNavigation()
  const { isDirty } = useFormState({ control: form.control })
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)

  usePreventRemove(isDirty && !form.isSubmitting, ({ data }) => setBlockedAction(data.action))

  if (blockedAction === null) return null
  return (
    <ConfirmSheet
      title="Leave without saving?"
      message="What you have entered will be lost."
      confirmLabel="Leave"
      onConfirm={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  )
}
