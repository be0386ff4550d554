import { generatedApi, type ListReportsApiArg, type ReportPage } from '@/services/api/generated'
import { CURSOR_PAGINATION, type Cursor } from '@/services/api/pagination'

export const reportsApi = generatedApi
  .enhanceEndpoints({
    endpoints: { getReport: { providesTags: (_result, _error, { reportId }) => [{ type: 'Report', id: reportId }] } },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listReportPages: build.infiniteQuery<ReportPage, ListReportsApiArg, Cursor>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg, pageParam }) => ({ url: '/reports', params: { ...queryArg, cursor: pageParam } }),
        providesTags: ['ReportList'],
      }),
    }),
  })

export const { useGetReportQuery, useListReportPagesInfiniteQuery } = reportsApi
