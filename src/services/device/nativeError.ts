/** Expo modules reject with an Error whose `code` is derived from the native exception's class name. */
export function hasNativeErrorCode(error: unknown, code: string): boolean {
  return error instanceof Error && 'code' in error && error.code === code
}
