import { isRetryTrigger } from '@/store/connectivitySlice'
import type { StartListening } from '@/store/createStore'

import { syncDutyPhone } from './syncDutyPhone'

export function addDutyPhoneListeners(startListening: StartListening): void {
  startListening({ matcher: isRetryTrigger, effect: (_action, { dispatch }) => dispatch(syncDutyPhone()) })
}
