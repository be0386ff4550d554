import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit'
import type { Store, ThunkAction, ThunkDispatch, TypedStartListening, UnknownAction } from '@reduxjs/toolkit'

import { fileApi } from '@/features/attachments/fileApi'
import { addSessionListeners } from '@/features/auth/sessionListeners'
import { sessionSlice } from '@/features/auth/sessionSlice'
import { handleSessionError } from '@/features/auth/sessionThunks'
import { addDraftListeners } from '@/features/drafts/draftListeners'
import { draftsSlice } from '@/features/drafts/draftsSlice'
import { addOutboxListeners } from '@/features/drafts/outboxListeners'
import { submissionsSlice } from '@/features/drafts/submissionsSlice'
import { addDutyPhoneListeners } from '@/features/dutyPhone/dutyPhoneListeners'
import { dutyPhoneSlice } from '@/features/dutyPhone/dutyPhoneSlice'
import { addNotificationListeners } from '@/features/notifications/notificationListeners'
import { notificationsSlice } from '@/features/notifications/notificationsSlice'
import { addReportListeners } from '@/features/reports/reportListeners'
import { createApiClient, type ApiClient } from '@/services/api/apiClient'
import { baseApi } from '@/services/api/baseApi'
import type { AppServices } from '@/services/AppServices'
import { createAppStorage, type AppStorage } from '@/storage/appStorage'

import { addCacheListeners } from './cacheListeners'
import { clockSlice } from './clockSlice'
import { connectivitySlice } from './connectivitySlice'
import { destinationSlice } from './destinationSlice'

const rootReducer = combineSlices(
  sessionSlice,
  clockSlice,
  connectivitySlice,
  destinationSlice,
  draftsSlice,
  submissionsSlice,
  notificationsSlice,
  dutyPhoneSlice,
  baseApi,
  fileApi,
)

export type RootState = ReturnType<typeof rootReducer>
export type ThunkExtra = {
  services: AppServices
  storage: AppStorage
  apiClient: ApiClient
  /** The controller of each draft's latest submission, by draft id. */
  uploadControllers: Map<string, AbortController>
}
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>
export type AppStore = Store<RootState> & { dispatch: AppDispatch }
export type AppThunk<Result = Promise<void>> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>
/** Reads no state. An API that is itself part of RootState cannot refer to AppThunk. */
export type ServiceThunk<Result> = ThunkAction<Result, unknown, ThunkExtra, UnknownAction>
export type StartListening = TypedStartListening<RootState, AppDispatch, ThunkExtra>

export function createStore(services: AppServices): AppStore {
  const storage = createAppStorage(services)
  const apiClient = createApiClient({
    httpClient: services.httpClient,
    onTokensRenewed: (tokens) => void storage.tokens.trySave(tokens),
    onSessionError: (error) => void store.dispatch(handleSessionError(error)),
  })
  const extra: ThunkExtra = { services, storage, apiClient, uploadControllers: new Map() }

  const listeners = createListenerMiddleware<RootState, AppDispatch, ThunkExtra>({ extra })
  addSessionListeners(listeners.startListening)
  addNotificationListeners(listeners.startListening)
  addDutyPhoneListeners(listeners.startListening)
  addCacheListeners(listeners.startListening)
  addDraftListeners(listeners.startListening)
  addOutboxListeners(listeners.startListening)
  addReportListeners(listeners.startListening)

  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument: extra }, immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(baseApi.middleware, fileApi.middleware),
  })
  return store
}
