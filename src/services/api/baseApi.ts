import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react'

import type { AppErrorData } from '../AppError'
import { runQueryThunk } from './runQueryThunk'

type ApiRequest = { url: string; method?: string; body?: unknown; params?: Record<string, unknown> }

const sendApiRequest: BaseQueryFn<ApiRequest, unknown, AppErrorData> = ({ body, ...request }, api) =>
  runQueryThunk(api, (_dispatch, _getState, { apiClient }) => apiClient.sendRequest({ ...request, data: body }))

export const baseApi = createApi({
  baseQuery: sendApiRequest,
  tagTypes: ['ReportList', 'Report', 'User', 'NotificationRoute'],
  // By default a refetch waits until no request is running, so one slow list would delay every live event.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
})
