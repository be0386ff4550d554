import { useEffect } from 'react'

import { createBaseDraft } from '@/features/drafts/createDraft'
import { selectDraft, selectReportDraft } from '@/features/drafts/draftsSlice'
import { useDraftForm, type DraftForm } from '@/features/drafts/useDraftForm'
import type { ReportDraft, ReportDraftValues } from '@/storage/draft'
import { getServerTime } from '@/store/clockSlice'
import type { AppThunk } from '@/store/createStore'
import { useAppDispatch } from '@/store/hooks'

import { createReportSchema } from './reportSchemas'

type DraftSource = { draftId?: string; lastLocation?: string }

function getReportDraft({ draftId = '', lastLocation: location = '' }: DraftSource): AppThunk<ReportDraft> {
  return (dispatch, getState) => {
    const requestedDraft = selectDraft(getState(), draftId)
    if (requestedDraft?.kind === 'report') return requestedDraft
    const occurredAt = dispatch(getServerTime()).toISOString()
    const values = { type: null, occurredAt, location, description: '', hasInjuries: null, productionStatus: null }
    return selectReportDraft(getState()) ?? { ...createBaseDraft(), kind: 'report', values }
  }
}

export function useReportForm(source: DraftSource, onSent: (reportId: string) => void): DraftForm<ReportDraftValues> {
  const dispatch = useAppDispatch()
  const schema = createReportSchema(() => dispatch(getServerTime()))
  const form = useDraftForm({ getDraft: getReportDraft(source), schema, onSent })
  const { error, trigger } = form

  useEffect(() => {
    // The server's response has corrected the clock offset, so the form's own rule now finds the same error.
    if (error?.fieldErrors?.occurredAt) void trigger('occurredAt', { shouldFocus: true })
  }, [error, trigger])

  return form
}
