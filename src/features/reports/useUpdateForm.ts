import { useEffect } from 'react'

import { createBaseDraft } from '@/features/drafts/createDraft'
import { selectUpdateDraft } from '@/features/drafts/draftsSlice'
import { useDraftForm, type DraftForm } from '@/features/drafts/useDraftForm'
import type { UpdateDraft, UpdateDraftValues } from '@/storage/draft'
import type { AppThunk } from '@/store/createStore'

import { updateSchema } from './reportSchemas'

function getUpdateDraft(reportId: string): AppThunk<UpdateDraft> {
  return (_dispatch, getState) => {
    const values = { statusChange: null, action: '', note: '' }
    return selectUpdateDraft(getState(), reportId) ?? { ...createBaseDraft(), kind: 'update', reportId, values }
  }
}

export function useUpdateForm(reportId: string, onSent: () => void): DraftForm<UpdateDraftValues> {
  const form = useDraftForm({ getDraft: getUpdateDraft(reportId), schema: updateSchema, onSent })
  const { error, setValue } = form

  useEffect(() => {
    if (error?.code === 'invalid_transition') setValue('statusChange', null)
  }, [error, setValue])

  return form
}
