import { AppError } from '../AppError'

type Transfer<Result> = (controls: { signal: AbortSignal; restartTimeout: () => void }) => Promise<Result>

/** Aborts `transfer` once it reports no progress for `timeoutMs`. Its total duration is not limited. */
export async function runWithStallTimeout<Result>(
  { timeoutMs, signal }: { timeoutMs: number; signal?: AbortSignal },
  transfer: Transfer<Result>,
): Promise<Result> {
  const controller = new AbortController()
  const abortTransfer = (): void => controller.abort()
  let timeout = setTimeout(abortTransfer, timeoutMs)

  function restartTimeout(): void {
    clearTimeout(timeout)
    timeout = setTimeout(abortTransfer, timeoutMs)
  }

  if (signal?.aborted) abortTransfer()
  signal?.addEventListener('abort', abortTransfer)
  try {
    return await transfer({ signal: controller.signal, restartTimeout })
  } catch (error) {
    if (signal?.aborted) throw new AppError({ code: 'cancelled', message: 'The caller aborted the transfer' })
    if (controller.signal.aborted) {
      throw new AppError({ code: 'timeout', message: `No progress within timeoutMs=${timeoutMs}` })
    }
    throw error
  } finally {
    clearTimeout(timeout)
    signal?.removeEventListener('abort', abortTransfer)
  }
}
