import { getServerTime } from '@/store/clockSlice'
import type { AppThunk } from '@/store/createStore'

import { createReplyDraft } from './createDraft'
import { draftActions, selectDraft } from './draftsSlice'
import { getUploadRefusal, selectSubmission } from './submissionsSlice'

/** Queues a report's deferred attachments as one reply. The server must already hold the report. */
export function queueFollowUp(draftId: string): AppThunk<void> {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), draftId)
    if (draft === undefined || draft.deferredAttachments.length === 0) return
    const queuedAt = dispatch(getServerTime()).toISOString()
    const newDraft = { ...createReplyDraft(draft.recordId), attachments: draft.deferredAttachments, queuedAt }
    dispatch(draftActions.attachmentsMoved({ draftId, newDraft }))
  }
}

/** Returns a queued reply's refused files to the user in a draft of their own, so that its other files are sent. */
export function separateRefusedAttachments(draftId: string): AppThunk<void> {
  return (dispatch, getState) => {
    const draft = selectDraft(getState(), draftId)
    if (draft?.kind !== 'reply' || draft.queuedAt === null) return
    const { uploads } = selectSubmission(getState(), draftId)
    const refusals = draft.attachments.map(({ localPath }) => getUploadRefusal(uploads[localPath]))
    const refusal = refusals.find(Boolean)
    if (!refusal || refusals.every(Boolean)) return
    const attachments = draft.attachments.filter((_, index) => refusals[index])
    const newDraft = { ...createReplyDraft(draft.reportId), attachments, refusal }
    dispatch(draftActions.attachmentsMoved({ draftId, newDraft }))
  }
}
