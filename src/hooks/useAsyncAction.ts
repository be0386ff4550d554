import { useRef, useState } from 'react'

import { toErrorData, type AppErrorData } from '@/services/AppError'
import { useServices } from '@/services/AppServices'

export type AsyncAction<Args extends unknown[] = []> = {
  run: (...args: Args) => Promise<void>
  isRunning: boolean
  error: AppErrorData | null
}

/** Tracks an action that the user starts. A second tap is ignored while it runs. */
export function useAsyncAction<Args extends unknown[]>(action: (...args: Args) => Promise<unknown>): AsyncAction<Args> {
  const { haptics } = useServices()
  const [state, setState] = useState<Omit<AsyncAction, 'run'>>({ isRunning: false, error: null })
  // Two taps can arrive before the state update renders.
  const isRunningRef = useRef(false)

  async function runAction(...args: Args): Promise<void> {
    if (isRunningRef.current) return
    isRunningRef.current = true
    setState({ isRunning: true, error: null })
    try {
      await action(...args)
      setState({ isRunning: false, error: null })
    } catch (error) {
      haptics.signalError()
      setState({ isRunning: false, error: toErrorData(error) })
    }
    isRunningRef.current = false
  }

  return { ...state, run: runAction }
}
