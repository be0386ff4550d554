import { selectUser } from '@/features/auth/sessionSlice'
import type { AppThunk } from '@/store/createStore'

import { draftActions, selectAttachments, selectDrafts } from './draftsSlice'

export function saveDrafts(): AppThunk {
  return async (dispatch, getState, { storage }) => {
    const user = selectUser(getState())
    if (user === null) return
    try {
      await storage.getDrafts(user.id).save(selectDrafts(getState()))
      dispatch(draftActions.saveFinished({ hasFailed: false }))
    } catch {
      dispatch(draftActions.saveFinished({ hasFailed: true }))
    }
  }
}

export function removeDraft(draftId: string): AppThunk {
  return async (dispatch, getState, { services, uploadControllers }) => {
    const attachments = selectAttachments(getState(), draftId)
    uploadControllers.get(draftId)?.abort()
    dispatch(draftActions.draftRemoved({ draftId }))
    for (const { localPath } of attachments) await services.draftFileStore.deleteFile(localPath)
  }
}

export function removeAttachment(draftId: string, localPath: string): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(draftActions.attachmentRemoved({ draftId, localPath }))
    await services.draftFileStore.deleteFile(localPath)
  }
}
