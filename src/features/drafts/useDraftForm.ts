import { useEffect, useEffectEvent, useState } from 'react'
import type { DefaultValues } from 'react-hook-form'
import type * as z from 'zod'

import { useSubmitForm, type SubmitForm } from '@/components/form/useSubmitForm'
import { useServices } from '@/services/AppServices'
import type { Draft } from '@/storage/draft'
import type { AppThunk } from '@/store/createStore'
import { useAppDispatch, useAppSelector } from '@/store/hooks'

import { draftActions } from './draftsSlice'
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
}

/** A form whose values are saved to a draft as they are typed, and whose submission outlives the screen. */
export function useDraftForm<Values extends Draft['values']>({
  getDraft,
  schema,
  onSent,
}: Options<Values>): DraftForm<Values> {
  const dispatch = useAppDispatch()
  const { haptics } = useServices()
  const [initialDraft] = useState(() => dispatch(getDraft))
  const draftId = initialDraft.id
  const attachmentPicker = useAttachmentPicker(draftId)
  const phase = useAppSelector((state) => selectSubmission(state, draftId).phase)
  const error = useAppSelector((state) => selectSubmission(state, draftId).error)
  const recordId = useAppSelector((state) => selectSubmission(state, draftId).recordId)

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

  const handleSent = useEffectEvent((sentRecordId: string) => {
    haptics.signalSuccess()
    onSent(sentRecordId)
  })

  useEffect(() => {
    if (recordId !== undefined) handleSent(recordId)
  }, [recordId])

  useEffect(() => {
    if (error !== null || phase === 'uploadFailed') haptics.signalError()
  }, [error, haptics, phase])

  return { ...form, draftId, attachmentPicker, error, isSubmitting: isRunningPhase(phase) || phase === 'sent' }
}
