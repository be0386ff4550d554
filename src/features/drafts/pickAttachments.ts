import { LIMITS } from '@/config/limits'
import { DOCUMENT_MIME_TYPES } from '@/features/attachments/fileTypes'
import { getErrorCode } from '@/services/AppError'
import type { FilePicker, PickedFile } from '@/services/device/filePicker'
import type { AppErrorCode } from '@/services/errorMessages'
import type { AttachmentSource, DraftAttachment, PendingPick } from '@/storage/draft'
import type { AppThunk } from '@/store/createStore'

import { draftActions, selectAttachments, selectDraft } from './draftsSlice'
import { saveDrafts } from './draftThunks'
import { importAttachment } from './importAttachment'

export type RejectedFile = { fileName: string; errorCode: AppErrorCode }

/** Adds the files that the user picks to the draft. Resolves to those that could not be added. */
export function pickAttachments(pick: PendingPick): AppThunk<Promise<RejectedFile[]>> {
  return async (dispatch, getState, { services, storage }) => {
    // Android can kill the process while a picker is open, so persist the draft and the pick's target first.
    await dispatch(saveDrafts())
    await storage.pendingPick.trySave(pick)
    const remainingCount = LIMITS.attachmentMaxCount - selectAttachments(getState(), pick.draftId).length
    const files = await openPicker(services.filePicker, pick.source, remainingCount)
    return dispatch(addAttachments(pick, files))
  }
}

export function recoverInterruptedPick(): AppThunk {
  return async (dispatch, getState, { services, storage }) => {
    const pick = await storage.pendingPick.load()
    if (pick === null || selectDraft(getState(), pick.draftId) === undefined) return
    await dispatch(addAttachments(pick, await services.filePicker.getInterruptedImages()))
  }
}

function openPicker(filePicker: FilePicker, source: AttachmentSource, maxCount: number): Promise<PickedFile[]> {
  switch (source) {
    case 'camera':
      return filePicker.takePhoto()
    case 'gallery':
      return filePicker.pickImages(maxCount)
    case 'document':
      return filePicker.pickDocuments(DOCUMENT_MIME_TYPES)
  }
}

function addAttachments({ draftId, source }: PendingPick, files: PickedFile[]): AppThunk<Promise<RejectedFile[]>> {
  return async (dispatch, getState, { services }) => {
    const rejectedFiles: RejectedFile[] = []
    for (const file of files) {
      const attachments = selectAttachments(getState(), draftId)
      const fileName = source !== 'camera' && file.fileName ? file.fileName : createPhotoName(attachments)
      if (attachments.length >= LIMITS.attachmentMaxCount) {
        rejectedFiles.push({ fileName, errorCode: 'too_many_files' })
        continue
      }
      try {
        const attachment = await importAttachment(services, { ...file, fileName }, source)
        // The user can close the form or be signed out during the import.
        if (selectDraft(getState(), draftId)) dispatch(draftActions.attachmentAdded({ draftId, attachment }))
        else await services.draftFileStore.deleteFile(attachment.localPath)
      } catch (error) {
        rejectedFiles.push({ fileName, errorCode: getErrorCode(error) })
      }
    }
    return rejectedFiles
  }
}

function createPhotoName(attachments: DraftAttachment[]): string {
  const fileNames = attachments.map(({ fileName }) => fileName)
  let photoNumber = 1
  while (fileNames.includes(`Photo ${photoNumber}.jpg`)) photoNumber += 1
  return `Photo ${photoNumber}.jpg`
}
