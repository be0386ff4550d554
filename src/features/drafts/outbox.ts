import type { Draft } from '@/storage/draft'
import { getServerTime } from '@/store/clockSlice'
import { selectIsOnline } from '@/store/connectivitySlice'
import type { AppThunk } from '@/store/createStore'

import { draftActions, selectDrafts } from './draftsSlice'
import { isUploadPhase, selectSubmission } from './submissionsSlice'
import { cancelSubmission } from './submitDraft'

const CONFIRMATION_AGE_MS = 24 * 60 * 60 * 1000

/** Puts a validated draft in the outbox, which sends it and retries until the server answers. */
export function queueDraft(draftId: string): AppThunk<void> {
  return (dispatch) => {
    dispatch(draftActions.draftQueued({ draftId, queuedAt: dispatch(getServerTime()).toISOString() }))
  }
}

/** Queues a report with the files that have arrived. The others follow as one reply. */
export function sendWithDeferredAttachments(draftId: string): AppThunk<void> {
  return (dispatch, getState) => {
    if (!isUploadPhase(selectSubmission(getState(), draftId).phase)) return
    dispatch(cancelSubmission(draftId))
    dispatch(draftActions.attachmentsDeferred({ draftId }))
    dispatch(queueDraft(draftId))
  }
}

/** A report that has waited for over a day may be out of date, so it would raise a false alarm. */
export function needsConfirmation({ kind, queuedAt, isReceived }: Draft, now: number): boolean {
  return kind === 'report' && !isReceived && queuedAt !== null && now - Date.parse(queuedAt) > CONFIRMATION_AGE_MS
}

export function listSendableDraftIds(): AppThunk<string[]> {
  return (dispatch, getState) => {
    if (!selectIsOnline(getState())) return []
    const now = dispatch(getServerTime()).getTime()
    return selectDrafts(getState())
      .filter((draft) => draft.queuedAt !== null && !needsConfirmation(draft, now))
      .map(({ id }) => id)
  }
}

/** Marks the drafts whose report the server lists, although the response that confirms it was lost. */
export function markReceivedDrafts(reportIds: string[]): AppThunk<void> {
  return (dispatch, getState) => {
    for (const { id: draftId, recordId, isReceived } of selectDrafts(getState())) {
      if (!isReceived && reportIds.includes(recordId)) dispatch(draftActions.recordReceived({ draftId }))
    }
  }
}
