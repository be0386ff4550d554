import { useState } from 'react'

import { useAsyncAction, type AsyncAction } from '@/hooks/useAsyncAction'
import type { AttachmentSource } from '@/storage/draft'
import { useAppDispatch } from '@/store/hooks'

import { pickAttachments, type RejectedFile } from './pickAttachments'

export type AttachmentPicker = AsyncAction<[AttachmentSource]> & { rejectedFiles: RejectedFile[] }

export function useAttachmentPicker(draftId: string): AttachmentPicker {
  const dispatch = useAppDispatch()
  const [rejectedFiles, setRejectedFiles] = useState<RejectedFile[]>([])

  const pick = useAsyncAction(async (source: AttachmentSource) => {
    setRejectedFiles([])
    setRejectedFiles(await dispatch(pickAttachments({ draftId, source })))
  })

  return { ...pick, rejectedFiles }
}
