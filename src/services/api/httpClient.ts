import { AxiosError, create, isAxiosError, type AxiosInstance } from 'axios'

import { AppError, isAppErrorData, toErrorData } from '../AppError'

const REQUEST_TIMEOUT_MS = 30_000

export function createHttpClient(apiUrl: string): AxiosInstance {
  return create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    // Strict parsing: a captive portal's HTML page with status 200 must not count as a confirmation.
    transitional: { silentJSONParsing: false, clarifyTimeoutError: true },
  })
}

export function createAuthorizationHeader(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` }
}

/** A proxy can answer 2xx without forwarding the request, so only the API's own body confirms a write. */
export function assertResponseField<Body>(body: Body, fieldName: keyof Body & string): void {
  if (body[fieldName] === undefined) {
    throw new AppError({ code: 'service_unavailable', message: `The response has no fieldName=${fieldName}` })
  }
}

export function convertHttpError(error: unknown): AppError {
  if (!isAxiosError<unknown>(error)) return new AppError(toErrorData(error))
  const { code, message, response } = error
  if (code === AxiosError.ERR_CANCELED) return new AppError({ code: 'cancelled', message })
  if (code === AxiosError.ETIMEDOUT) return new AppError({ code: 'timeout', message })
  if (response === undefined) return new AppError({ code: 'network_error', message })
  if (isAppErrorData(response.data)) return new AppError(response.data)
  // A body outside the contract comes from a proxy, so even its 401 says nothing about the session.
  return new AppError({ code: response.status === 413 ? 'file_too_large' : 'service_unavailable', message })
}
