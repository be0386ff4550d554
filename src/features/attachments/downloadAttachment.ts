import type { Attachment } from '@/services/api/types'
import type { ServiceThunk } from '@/store/createStore'

import { downloadFile } from './downloadFile'
import { getLocalFileName } from './localFileName'

export type AttachmentVariant = { attachment: Attachment; size?: 'thumbnail' }

/** Resolves to the URI of a local copy. Stored files never change, so an existing copy is reused. */
export function downloadAttachment(
  { attachment, size }: AttachmentVariant,
  onProgress?: (fraction: number) => void,
): ServiceThunk<Promise<string>> {
  return async (dispatch, _getState, { services }) => {
    const localPath = `${size ?? 'original'}/${attachment.path}/${getLocalFileName(attachment)}`
    const existingUri = await services.downloadStore.findUri(localPath)
    if (existingUri !== null) return existingUri

    return dispatch(
      downloadFile({
        url: `/files/${attachment.path}`,
        params: { size },
        localPath,
        onProgress: (bytesWritten) => onProgress?.(bytesWritten / attachment.sizeBytes),
      }),
    )
  }
}
