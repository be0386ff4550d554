import { useIsFocused, useNavigation } from '@react-navigation/native'
import { useEffect, useEffectEvent, useState } from 'react'
import type { DefaultValues } from 'react-hook-form'
import { shallowEqual } from 'react-redux'
import type * as z from 'zod'

import { useSubmitForm, type SubmitForm } from '@/components/form/useSubmitForm'
import { useServices } from '@/services/AppServices'
import type { Draft } from '@/storage/draft'
import type { AppThunk } from '@/store/createStore'
import { useAppDispatch, useAppSelector } from '@/store/hooks'

import { draftActions, selectDraft } from './draftsSlice'
import { queueDraft } from './outbox'
import { isRunningPhase, selectSubmission } from './submissionsSlice'
import { submitDraft } from './submitDraft'
import { useAttachmentPicker, type AttachmentPicker } from './useAttachmentPicker'

type Options<Values> = {
  /** Returns the stored draft, or a new one. It must not change the store. */
  getDraft: AppThunk<Draft & { values: DefaultValues<NoInfer<Values>> }>
  schema: z.ZodType<Values, Values>
  onSent: (recordId: string) => void
}

export type DraftForm<Values extends Draft['values']> = SubmitForm<Values> & {
  draftId: string
  attachmentPicker: AttachmentPicker
  /** Validates the form, then leaves the draft to the outbox. */
  queue: () => Promise<void>
}

/** A draft that was sent has also left the store. */
function checkIsDiscarded(draftId: string): AppThunk<boolean> {
  return (_dispatch, getState) =>
    selectDraft(getState(), draftId) === undefined && selectSubmission(getState(), draftId).phase !== 'sent'
}

/** A form whose values are saved to a draft as they are typed, and whose submission outlives the screen. */
export function useDraftForm<Values extends Draft['values']>({
  getDraft,
  schema,
  onSent,
}: Options<Values>): DraftForm<Values> {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  // Going back closes the top screen, which can be a report that a notification has opened over this form.
  const isFocused = useIsFocused()
  const { haptics } = useServices()
  const [initialDraft] = useState(() => dispatch(getDraft))
  const draftId = initialDraft.id
  const attachmentPicker = useAttachmentPicker(draftId)
  const phase = useAppSelector((state) => selectSubmission(state, draftId).phase)
  const error = useAppSelector((state) => selectSubmission(state, draftId).error)
  const recordId = useAppSelector((state) => selectSubmission(state, draftId).recordId)
  const isQueued = useAppSelector((state) => Boolean(selectDraft(state, draftId)?.queuedAt))
  const isSubmitting = isRunningPhase(phase) || phase === 'sent'

  const form = useSubmitForm<Values>({
    schema,
    defaultValues: initialDraft.values,
    onSubmit: async () => void dispatch(submitDraft(draftId)),
  })
  const { subscribe } = form

  useEffect(() => {
    dispatch(draftActions.draftOpened(initialDraft))
    const unsubscribe = subscribe({
      formState: { values: true },
      // The form mutates its values, and the store freezes what it receives.
      callback: ({ values }) => dispatch(draftActions.valuesChanged({ draftId, values: structuredClone(values) })),
    })
    return () => {
      unsubscribe()
      dispatch(draftActions.draftClosed({ draftId }))
    }
  }, [dispatch, draftId, initialDraft, subscribe])

  // A notification can open a screen over this form, in which the user edits or discards the same draft.
  const syncWithDraft = useEffectEvent(() => {
    const draft = dispatch(getDraft)
    if (draft.id === draftId && !shallowEqual(draft.values, form.getValues())) form.reset(draft.values)
    if (dispatch(checkIsDiscarded(draftId))) navigation.goBack()
  })

  useEffect(() => {
    if (isFocused) syncWithDraft()
  }, [isFocused])

  const handleSent = useEffectEvent((sentRecordId: string) => {
    haptics.signalSuccess()
    onSent(sentRecordId)
  })

  useEffect(() => {
    if (isFocused && recordId !== undefined) handleSent(recordId)
  }, [isFocused, recordId])

  useEffect(() => {
    if (error !== null || phase === 'uploadFailed') haptics.signalError()
  }, [error, haptics, phase])

  useEffect(() => {
    // A draft that waits in the outbox is shown by the list, and must not be edited.
    if (isFocused && isQueued && !isSubmitting) navigation.goBack()
  }, [isFocused, isQueued, isSubmitting, navigation])

  const queue = (): Promise<void> => form.handleSubmit(() => dispatch(queueDraft(draftId)), haptics.signalError)()

  return { ...form, draftId, attachmentPicker, queue, error, isSubmitting }
}
