import { isAxiosError, type AxiosInstance, type AxiosResponse } from 'axios'

/** Reports server time minus device time for each JSON response or error. Returns the unsubscribe function. */
export function observeClockOffset(httpClient: AxiosInstance, onOffset: (offsetMs: number) => void): () => void {
  function readDateHeader(response: AxiosResponse): AxiosResponse {
    const serverTime = Date.parse(String(response.headers.date))
    const isFromApi = String(response.headers['content-type']).startsWith('application/json')
    if (isFromApi && !Number.isNaN(serverTime)) onOffset(serverTime - Date.now())
    return response
  }

  const interceptorId = httpClient.interceptors.response.use(readDateHeader, (error: unknown) => {
    if (isAxiosError(error) && error.response) readDateHeader(error.response)
    throw error
  })
  return () => httpClient.interceptors.response.eject(interceptorId)
}
