import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import { sessionEnded } from '@/features/auth/sessionSlice'
import { isRetryableError, type AppErrorData } from '@/services/AppError'

import { draftActions } from './draftsSlice'

export type UploadState = { status: 'uploading'; fraction: number } | { status: 'failed'; error: AppErrorData }

/**
 * idle → uploading → creating → sent
 *           ↓ ↑          ↓
 *       uploadFailed   idle, with `error`
 */
export type Submission = {
  phase: 'idle' | 'uploading' | 'uploadFailed' | 'creating' | 'sent'
  /** By local path. A file that is not uploaded and has no entry is waiting for its turn. */
  uploads: Record<string, UploadState | undefined>
  error: AppErrorData | null
  /** The id of the stored record, in the `sent` phase. */
  recordId?: string
}

export const IDLE_SUBMISSION: Submission = { phase: 'idle', uploads: {}, error: null }

const initialState: Record<string, Submission> = {}

/** The progress of sending each draft, by draft id. What must survive a restart is in the draft itself. */
export const submissionsSlice = createSlice({
  name: 'submissions',
  initialState,
  reducers: {
    submissionChanged(state, { payload }: PayloadAction<{ draftId: string } & Partial<Submission>>) {
      const { draftId, ...changes } = payload
      state[draftId] = { ...IDLE_SUBMISSION, ...state[draftId], ...changes }
    },
    uploadChanged(state, { payload }: PayloadAction<{ draftId: string; localPath: string; upload?: UploadState }>) {
      const submission = state[payload.draftId]
      if (submission) submission.uploads[payload.localPath] = payload.upload
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionEnded, () => initialState)
      .addCase(draftActions.draftClosed, (state, { payload }) => {
        // A reopened form must not handle the same error again.
        const submission = state[payload.draftId]
        if (submission) submission.error = null
      })
  },
  selectors: {
    selectSubmission: (state, draftId: string) => state[draftId] ?? IDLE_SUBMISSION,
  },
})

export const { submissionChanged, uploadChanged } = submissionsSlice.actions
export const { selectSubmission } = submissionsSlice.selectors

/** The error of an upload that no retry can fix. */
export function getUploadRefusal(upload: UploadState | undefined): AppErrorData | null {
  return upload?.status === 'failed' && !isRetryableError(upload.error) ? upload.error : null
}

export function isUploadPhase(phase: Submission['phase']): boolean {
  return phase === 'uploading' || phase === 'uploadFailed'
}

export function isRunningPhase(phase: Submission['phase']): boolean {
  return phase === 'uploading' || phase === 'creating'
}

export function countFailedUploads(uploads: Submission['uploads']): number {
  return Object.values(uploads).filter((upload) => upload?.status === 'failed').length
}
