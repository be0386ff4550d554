import type { ConfigResponse } from '@/services/api/generated'
import { assertResponseField } from '@/services/api/httpClient'
import type { AppThunk } from '@/store/createStore'

import { dutyPhoneChanged } from './dutyPhoneSlice'

/** Shows the stored number at once, then replaces it with the server's. */
export function syncDutyPhone(): AppThunk {
  return async (dispatch, _getState, { storage, apiClient }) => {
    dispatch(dutyPhoneChanged(await storage.dutyPhoneNumber.load()))
    try {
      const config = await apiClient.sendAnonymousRequest<ConfigResponse>({ url: '/config' })
      assertResponseField(config, 'dutyPhoneNumber')
      dispatch(dutyPhoneChanged(config.dutyPhoneNumber))
      await storage.dutyPhoneNumber.save(config.dutyPhoneNumber)
    } catch {
      // The stored number stays in use until the next sync.
    }
  }
}
