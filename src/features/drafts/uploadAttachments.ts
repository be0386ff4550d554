import { uploadFile } from '@/services/api/uploadFile'
import { AppError, toErrorData } from '@/services/AppError'
import type { DraftAttachment } from '@/storage/draft'
import type { AppThunk, RootState } from '@/store/createStore'

import { draftActions, selectDraft } from './draftsSlice'
import { selectSubmission, uploadChanged, type UploadState } from './submissionsSlice'

/** Uploads one file at a time, so that on a slow link each file completes. A failed file does not stop the rest. */
export function uploadWaitingAttachments(draftId: string, signal: AbortSignal): AppThunk {
  return async (dispatch, getState) => {
    while (!signal.aborted) {
      const attachment = selectWaitingAttachment(getState(), draftId)
      if (attachment === undefined) return
      await dispatch(uploadAttachment(draftId, attachment, signal))
    }
  }
}

function selectWaitingAttachment(state: RootState, draftId: string): DraftAttachment | undefined {
  const { uploads } = selectSubmission(state, draftId)
  return selectDraft(state, draftId)?.attachments.find(
    ({ localPath, uploadedPath }) => !uploadedPath && !uploads[localPath],
  )
}

function uploadAttachment(draftId: string, attachment: DraftAttachment, signal: AbortSignal): AppThunk {
  return async (dispatch, _getState, { services, apiClient }) => {
    const { localPath, fileName, mimeType, sizeBytes } = attachment

    function setUploadState(upload: UploadState | undefined): void {
      if (!signal.aborted) dispatch(uploadChanged({ draftId, localPath, upload }))
    }

    const onProgress = (fraction: number): void => setUploadState({ status: 'uploading', fraction })

    onProgress(0)
    try {
      const uri = await services.draftFileStore.findUri(localPath)
      if (uri === null)
        throw new AppError({ code: 'file_unreadable', message: `localPath=${localPath} does not exist` })
      const part = await services.draftFileStore.createUploadPart({ uri, name: localPath, type: mimeType })
      const { path } = await uploadFile(apiClient, { part, fileName, sizeBytes, signal, onProgress })
      dispatch(draftActions.uploadedPathChanged({ draftId, localPath, uploadedPath: path }))
      setUploadState(undefined)
    } catch (error) {
      setUploadState({ status: 'failed', error: toErrorData(error) })
    }
  }
}
