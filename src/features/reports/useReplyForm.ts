import { createReplyDraft } from '@/features/drafts/createDraft'
import { selectDraft, selectReplyDraft } from '@/features/drafts/draftsSlice'
import { useDraftForm, type DraftForm } from '@/features/drafts/useDraftForm'
import type { ReplyDraft, ReplyDraftValues } from '@/storage/draft'
import type { AppThunk } from '@/store/createStore'
import { useAppDispatch } from '@/store/hooks'

import { createReplySchema } from './reportSchemas'

type DraftSource = { reportId: string; draftId?: string }

function getReplyDraft({ reportId, draftId = '' }: DraftSource): AppThunk<ReplyDraft> {
  return (_dispatch, getState) => {
    const requestedDraft = selectDraft(getState(), draftId)
    if (requestedDraft?.kind === 'reply') return requestedDraft
    return selectReplyDraft(getState(), reportId) ?? createReplyDraft(reportId)
  }
}

export function useReplyForm(source: DraftSource, onSent: () => void): DraftForm<ReplyDraftValues> {
  const dispatch = useAppDispatch()
  const getDraft = getReplyDraft(source)
  const schema = createReplySchema(() => dispatch(getDraft).attachments.length > 0)
  return useDraftForm({ getDraft, schema, onSent })
}
