import { isRetryTrigger } from '@/store/connectivitySlice'
import type { StartListening } from '@/store/createStore'

import { syncSession } from './sessionThunks'

export function addSessionListeners(startListening: StartListening): void {
  startListening({ matcher: isRetryTrigger, effect: (_action, { dispatch }) => dispatch(syncSession()) })
}
