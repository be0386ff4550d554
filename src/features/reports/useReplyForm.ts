import { createReplyDraft } from '@/features/drafts/createDraft'
import { selectReplyDraft } from '@/features/drafts/draftsSlice'
import { useDraftForm, type DraftForm } from '@/features/drafts/useDraftForm'
import type { ReplyDraft, ReplyDraftValues } from '@/storage/draft'
import type { AppThunk } from '@/store/createStore'
import { useAppDispatch } from '@/store/hooks'

import { createReplySchema } from './reportSchemas'

function getReplyDraft(reportId: string): AppThunk<ReplyDraft> {
  return (_dispatch, getState) => selectReplyDraft(getState(), reportId) ?? createReplyDraft(reportId)
}

export function useReplyForm(reportId: string, onSent: () => void): DraftForm<ReplyDraftValues> {
  const dispatch = useAppDispatch()
  const getDraft = getReplyDraft(reportId)
  const schema = createReplySchema(() => dispatch(getDraft).attachments.length > 0)
  return useDraftForm({ getDraft, schema, onSent })
}
