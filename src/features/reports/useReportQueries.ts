import type { PagedQueryState, QueryState } from '@/components/feedback/queryState'
import { getListCacheName, useOfflineCache } from '@/features/offline/useOfflineCache'
import { POLLING_OPTIONS } from '@/services/api/polling'
import type { Report, ReportSummary } from '@/services/api/types'

import type { ReportFilters } from './reportFilters'
import { reportsApi } from './reportsApi'

export function useReport(reportId: string): QueryState<Report> {
  return useOfflineCache(`report.${reportId}`, reportsApi.useGetReportQuery({ reportId }, POLLING_OPTIONS))
}

export function useReportList(filters: ReportFilters): PagedQueryState<ReportSummary> {
  return useOfflineCache(
    getListCacheName('reports', filters),
    reportsApi.useListReportPagesInfiniteQuery(filters, POLLING_OPTIONS),
  )
}
