import type { ApiClient } from './apiClient'
import { assertResponseField } from './httpClient'
import { runWithStallTimeout } from './stallTimeout'
import type { Attachment } from './types'
import type { UploadPart } from '../device/fileStore'

const BASE_STALL_TIMEOUT_MS = 30_000
const SOCKET_BUFFER_BYTES = 2 * 1024 ** 2
const SLOWEST_LINK_BYTES_PER_MS = 5

type Upload = {
  part: UploadPart
  fileName: string
  sizeBytes: number
  signal: AbortSignal
  onProgress: (fraction: number) => void
}

export async function uploadFile(apiClient: ApiClient, upload: Upload): Promise<Attachment> {
  const data = new FormData()
  // React Native percent-encodes the part's own file name, so the real name is a separate field.
  data.append('fileName', upload.fileName)
  data.append('file', upload.part)

  // Progress counts bytes handed to the socket, so it pauses for as long as the socket's buffer takes to drain.
  const drainDurationMs = Math.min(upload.sizeBytes, SOCKET_BUFFER_BYTES) / SLOWEST_LINK_BYTES_PER_MS
  const timeoutMs = BASE_STALL_TIMEOUT_MS + drainDurationMs

  await apiClient.ensureFreshAccessToken()
  const attachment = await runWithStallTimeout({ timeoutMs, signal: upload.signal }, ({ signal, restartTimeout }) =>
    apiClient.sendRequest<Attachment>({
      method: 'POST',
      url: '/files',
      data,
      signal,
      timeout: 0,
      onUploadProgress: ({ progress = 0 }) => {
        restartTimeout()
        upload.onProgress(progress)
      },
    }),
  )
  assertResponseField(attachment, 'path')
  return attachment
}
