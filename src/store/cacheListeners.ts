import { isAnyOf } from '@reduxjs/toolkit'

import { fileApi } from '@/features/attachments/fileApi'
import { roleChanged, sessionEnded } from '@/features/auth/sessionSlice'
import { baseApi } from '@/services/api/baseApi'

import type { StartListening } from './createStore'

export function addCacheListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(sessionEnded, roleChanged),
    effect: async (_action, { dispatch, extra }) => {
      dispatch(baseApi.util.resetApiState())
      dispatch(fileApi.util.resetApiState())
      await Promise.all([extra.services.cacheDatabase.clear(), extra.services.downloadStore.deleteAllFiles()])
    },
  })
}
