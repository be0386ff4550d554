import { ERROR_MESSAGES, type AppErrorCode } from './errorMessages'

const RETRYABLE_CODES: AppErrorCode[] = [
  'network_error',
  'timeout',
  'cancelled',
  'rate_limited',
  'internal_error',
  'service_unavailable',
  'unknown_error',
]

/** The serializable form of an AppError, as RTK Query stores and rethrows it. */
export type AppErrorData = { code: AppErrorCode; message: string; fieldErrors?: Record<string, string> }

export class AppError extends Error implements AppErrorData {
  readonly code: AppErrorCode
  readonly fieldErrors?: Record<string, string>

  constructor({ code, message, fieldErrors }: AppErrorData) {
    super(message)
    this.code = code
    this.fieldErrors = fieldErrors
  }
}

export function isAppErrorData(value: unknown): value is AppErrorData {
  return typeof value === 'object' && value !== null && 'code' in value && String(value.code) in ERROR_MESSAGES
}

export function toErrorData(error: unknown): AppErrorData {
  if (isAppErrorData(error)) return { code: error.code, message: error.message, fieldErrors: error.fieldErrors }
  return { code: 'unknown_error', message: String(error) }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return toErrorData(error).code
}

export function getErrorMessage(error: unknown): string {
  return ERROR_MESSAGES[getErrorCode(error)]
}

/** Whether the same request can succeed later without a change by the user. */
export function isRetryableError(error: unknown): boolean {
  return RETRYABLE_CODES.includes(getErrorCode(error))
}
