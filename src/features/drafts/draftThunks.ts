import { selectUser } from '@/features/auth/sessionSlice'
import type { AppThunk } from '@/store/createStore'

import { draftActions, selectAttachments, selectDrafts, selectHasLoadFailed } from './draftsSlice'

export function saveDrafts(): AppThunk {
  return async (dispatch, getState, { storage }) => {
    const user = selectUser(getState())
    if (user === null) return
    const storedDrafts = storage.getDrafts(user.id)
    try {
      if (selectHasLoadFailed(getState())) {
        // Saving without the drafts that could not be read at launch would overwrite them.
        const recoveredDrafts = (await storedDrafts.loadOrThrow()) ?? []
        if (selectUser(getState())?.id !== user.id) return
        dispatch(draftActions.draftsRecovered(recoveredDrafts))
      }
      await storedDrafts.save(selectDrafts(getState()))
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

/** For a user whose session has ended. The store would otherwise save its own copy of the drafts again. */
export function removeStoredDrafts(userId: string): AppThunk {
  return async (_dispatch, _getState, { services, storage }) => {
    const storedDrafts = storage.getDrafts(userId)
    const drafts = (await storedDrafts.load()) ?? []
    const attachments = drafts.flatMap((draft) => [...draft.attachments, ...draft.deferredAttachments])
    for (const { localPath } of attachments) await services.draftFileStore.deleteFile(localPath)
    await storedDrafts.remove()
  }
}

export function removeAttachment(draftId: string, localPath: string): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(draftActions.attachmentRemoved({ draftId, localPath }))
    await services.draftFileStore.deleteFile(localPath)
  }
}
