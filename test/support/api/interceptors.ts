import { AxiosError, type AxiosRequestConfig } from 'axios'

import type { ErrorCode } from '@/services/api/generated'

import { createErrorResponse, type ApiResponse } from './route'

/** Sits between the app and the API. The server sees the request only if `forwardRequest` is called. */
export type Interceptor = (forwardRequest: () => ApiResponse, config: AxiosRequestConfig) => Promise<ApiResponse>

export const failConnection: Interceptor = () => Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK))

export const failWithTimeout: Interceptor = () => Promise.reject(new AxiosError('Timeout', AxiosError.ETIMEDOUT))

export const stallRequest: Interceptor = () => new Promise(() => {})

export const loseResponse: Interceptor = (forwardRequest, config) => {
  forwardRequest()
  return failConnection(forwardRequest, config)
}

export function failWithError(status: number, code: ErrorCode): Interceptor {
  return async () => createErrorResponse(status, code)
}

export const failWithServerError = failWithError(500, 'internal_error')

export function respondFromProxy(status: number, text = '<html>Proxy</html>'): Interceptor {
  return async () => ({ status, text, contentType: 'text/html' })
}

export function delayResponse(delayMs: number): Interceptor {
  return (forwardRequest) => new Promise((resolve) => setTimeout(resolve, delayMs, forwardRequest()))
}

/** Reports progress once a second. The server sees the request when its last byte has arrived. */
export function throttleUpload({
  sizeBytes,
  bitsPerSecond,
}: {
  sizeBytes: number
  bitsPerSecond: number
}): Interceptor {
  return async (forwardRequest, { onUploadProgress }) => {
    const bytes = bitsPerSecond / 8
    for (let loaded = 0; loaded < sizeBytes; loaded += bytes) {
      onUploadProgress?.({ loaded, bytes, progress: loaded / sizeBytes, lengthComputable: true })
      await new Promise((resolve) => setTimeout(resolve, 1000))
    }
    return forwardRequest()
  }
}
