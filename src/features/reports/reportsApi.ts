import { generatedApi, type ReportPage } from '@/services/api/generated'
import { CURSOR_PAGINATION, PAGE_SIZE, type Cursor } from '@/services/api/pagination'
import { getChangedReportTags } from '@/services/api/reportTags'
import { runQueryThunk } from '@/services/api/runQueryThunk'
import { getDayStart } from '@/store/clockSlice'
import type { AppThunk } from '@/store/createStore'

import { toListParams, type ReportFilters } from './reportFilters'

function fetchReportPage(filters: ReportFilters, cursor: Cursor): AppThunk<Promise<ReportPage>> {
  return (dispatch, _getState, { apiClient }) => {
    const params = { ...toListParams(filters, dispatch(getDayStart())), cursor, limit: PAGE_SIZE }
    return apiClient.sendRequest({ url: '/reports', params })
  }
}

export const reportsApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getReport: { providesTags: (_result, _error, { reportId }) => [{ type: 'Report', id: reportId }] },
      acknowledgeReport: { invalidatesTags: getChangedReportTags },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listReportPages: build.infiniteQuery<ReportPage, ReportFilters, Cursor>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        queryFn: ({ queryArg, pageParam }, api) => runQueryThunk(api, fetchReportPage(queryArg, pageParam)),
        providesTags: ['ReportList'],
      }),
    }),
  })
