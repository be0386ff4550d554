import { createAuthorizationHeader } from '@/services/api/httpClient'
import { runWithStallTimeout } from '@/services/api/stallTimeout'
import type { ServiceThunk } from '@/store/createStore'

const STALL_TIMEOUT_MS = 60_000

type Download = { url: string; params: object; localPath: string; onProgress?: (bytesWritten: number) => void }

/** Saves an API response in the download store, and resolves to its URI. */
export function downloadFile({ localPath, onProgress, ...request }: Download): ServiceThunk<Promise<string>> {
  return (_dispatch, _getState, { services, apiClient }) =>
    apiClient.callWithAccessToken((accessToken, sessionSignal) =>
      runWithStallTimeout({ timeoutMs: STALL_TIMEOUT_MS, signal: sessionSignal }, ({ signal, restartTimeout }) => {
        function handleProgress(bytesWritten: number): void {
          restartTimeout()
          onProgress?.(bytesWritten)
        }
        const url = services.httpClient.getUri(request)
        const headers = createAuthorizationHeader(accessToken)
        return services.downloadStore.downloadFile({ url, headers, signal, onProgress: handleProgress }, localPath)
      }),
    )
}
