import { createAuthorizationHeader } from '@/services/api/httpClient'
import { runWithStallTimeout } from '@/services/api/stallTimeout'
import type { Attachment } from '@/services/api/types'
import type { ServiceThunk } from '@/store/createStore'

import { getLocalFileName } from './localFileName'

const STALL_TIMEOUT_MS = 60_000

export type AttachmentVariant = { attachment: Attachment; size?: 'thumbnail' }

/** Resolves to the URI of a local copy. Stored files never change, so an existing copy is reused. */
export function downloadAttachment(
  { attachment, size }: AttachmentVariant,
  onProgress?: (fraction: number) => void,
): ServiceThunk<Promise<string>> {
  return async (_dispatch, _getState, { services, apiClient }) => {
    const { downloadStore, httpClient } = services
    const localPath = `${size ?? 'original'}/${attachment.path}/${getLocalFileName(attachment)}`
    const existingUri = await downloadStore.findUri(localPath)
    if (existingUri !== null) return existingUri

    const url = httpClient.getUri({ url: `/files/${attachment.path}`, params: { size } })
    return apiClient.callWithAccessToken((accessToken, sessionSignal) =>
      runWithStallTimeout({ timeoutMs: STALL_TIMEOUT_MS, signal: sessionSignal }, ({ signal, restartTimeout }) => {
        function handleProgress(bytesWritten: number): void {
          restartTimeout()
          onProgress?.(bytesWritten / attachment.sizeBytes)
        }
        const headers = createAuthorizationHeader(accessToken)
        return downloadStore.downloadFile({ url, headers, signal, onProgress: handleProgress }, localPath)
      }),
    )
  }
}
