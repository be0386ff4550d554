import { randomUUID } from 'expo-crypto'

import { isRetryableError, toErrorData, type AppErrorData } from '@/services/AppError'
import type { Draft } from '@/storage/draft'
import type { AppThunk } from '@/store/createStore'

import { createRecord } from './createRecord'
import { draftActions, selectDraft } from './draftsSlice'
import { removeAttachment, removeDraft, saveDrafts } from './draftThunks'
import { queueFollowUp, separateRefusedAttachments } from './followUp'
import {
  getUploadRefusal,
  IDLE_SUBMISSION,
  isRunningPhase,
  selectSubmission,
  submissionChanged,
  uploadChanged,
} from './submissionsSlice'
import { uploadWaitingAttachments } from './uploadAttachments'

/** Uploads the draft's files, then creates its record. The outcome is in `selectSubmission`. */
export function submitDraft(draftId: string): AppThunk {
  return async (dispatch, getState) => {
    if (isRunningPhase(selectSubmission(getState(), draftId).phase)) return
    dispatch(submissionChanged({ draftId, ...IDLE_SUBMISSION }))
    await dispatch(runSubmission(draftId))
  }
}

/** For a draft that was edited after an earlier version of it reached the server. */
export function submitAsNewRecord(draftId: string): AppThunk {
  return async (dispatch, getState) => {
    if (selectSubmission(getState(), draftId).error?.code !== 'content_mismatch') return
    dispatch(draftActions.recordIdChanged({ draftId, recordId: randomUUID() }))
    await dispatch(submitDraft(draftId))
  }
}

export function retryUpload(draftId: string, localPath: string): AppThunk {
  return async (dispatch) => {
    dispatch(uploadChanged({ draftId, localPath, upload: undefined }))
    await dispatch(resumeSubmission(draftId))
  }
}

export function skipUpload(draftId: string, localPath: string): AppThunk {
  return async (dispatch) => {
    await dispatch(removeAttachment(draftId, localPath))
    await dispatch(resumeSubmission(draftId))
  }
}

/** Has no effect once the record is being created, because that request cannot be recalled. */
export function cancelSubmission(draftId: string): AppThunk<void> {
  return (dispatch, getState, { uploadControllers }) => {
    const { phase } = selectSubmission(getState(), draftId)
    if (phase === 'creating' || phase === 'sent') return
    uploadControllers.get(draftId)?.abort()
    dispatch(submissionChanged({ draftId, ...IDLE_SUBMISSION }))
  }
}

/** Takes a draft out of the outbox for editing. Returns undefined if it is too late for that. */
export function withdrawDraft(draftId: string): AppThunk<Draft | undefined> {
  return (dispatch, getState) => {
    if (selectSubmission(getState(), draftId).phase === 'creating') return undefined
    dispatch(cancelSubmission(draftId))
    dispatch(draftActions.draftDequeued({ draftId, refusal: null }))
    return selectDraft(getState(), draftId)
  }
}

function resumeSubmission(draftId: string): AppThunk {
  return async (dispatch, getState) => {
    // A submission that is still uploading continues by itself.
    if (selectSubmission(getState(), draftId).phase === 'uploadFailed') await dispatch(runSubmission(draftId))
  }
}

function runSubmission(draftId: string, { canUploadAgain = true } = {}): AppThunk {
  return async (dispatch, getState, { uploadControllers }) => {
    const controller = new AbortController()
    uploadControllers.set(draftId, controller)
    dispatch(submissionChanged({ draftId, phase: 'uploading' }))
    await dispatch(uploadWaitingAttachments(draftId, controller.signal))
    if (controller.signal.aborted) return
    dispatch(separateRefusedAttachments(draftId))

    const draft = selectDraft(getState(), draftId)
    if (draft === undefined) return
    if (draft.attachments.some(({ uploadedPath }) => uploadedPath === null)) {
      dispatch(submissionChanged({ draftId, phase: 'uploadFailed' }))
      dispatch(dequeueIfRefused(draft))
      return
    }

    dispatch(submissionChanged({ draftId, phase: 'creating' }))
    // After a crash, the retry must repeat exactly this request.
    await dispatch(saveDrafts())
    if (controller.signal.aborted) return
    const error = await dispatch(createRecord(draft)).then(() => null, toErrorData)
    if (controller.signal.aborted) return

    // A mismatch also proves that the server holds the report.
    if (error === null || error.code === 'content_mismatch') dispatch(queueFollowUp(draftId))

    if (error === null) {
      dispatch(submissionChanged({ draftId, phase: 'sent', recordId: draft.recordId }))
      await dispatch(removeDraft(draftId))
    } else if (error.code === 'attachment_not_found' && canUploadAgain) {
      dispatch(resetExpiredUploads(draft, error))
      await dispatch(runSubmission(draftId, { canUploadAgain: false }))
    } else {
      dispatch(submissionChanged({ draftId, phase: 'idle', error }))
      dispatch(dequeueIfRefused(draft))
    }
  }
}

function dequeueIfRefused({ id: draftId, queuedAt }: Draft): AppThunk<void> {
  return (dispatch, getState) => {
    const { uploads, error } = selectSubmission(getState(), draftId)
    const refusal =
      error && !isRetryableError(error) ? error : Object.values(uploads).map(getUploadRefusal).find(Boolean)
    if (queuedAt !== null && refusal) dispatch(draftActions.draftDequeued({ draftId, refusal }))
  }
}

function resetExpiredUploads(draft: Draft, { fieldErrors = {} }: AppErrorData): AppThunk<void> {
  return (dispatch) => {
    const expiredAttachments = draft.attachments.filter((_, index) => `attachmentPaths.${index}` in fieldErrors)
    for (const { localPath } of expiredAttachments) {
      dispatch(draftActions.uploadedPathChanged({ draftId: draft.id, localPath, uploadedPath: null }))
    }
  }
}
