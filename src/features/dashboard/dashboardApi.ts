import { generatedApi, type GetDashboardCountsApiArg, type ReportPage } from '@/services/api/generated'
import { runQueryThunk } from '@/services/api/runQueryThunk'
import type { DashboardCounts, ReportSummary } from '@/services/api/types'
import { getDayStart } from '@/store/clockSlice'
import type { AppThunk } from '@/store/createStore'

const LATEST_REPORT_COUNT = 20

type Dashboard = { counts: DashboardCounts; latestReports: ReportSummary[] }

/** One cache entry holds both responses, so that the tiles and the list are always equally fresh. */
function fetchDashboard(): AppThunk<Promise<Dashboard>> {
  return async (dispatch, _getState, { apiClient }) => {
    const params: GetDashboardCountsApiArg = { dayStart: dispatch(getDayStart()) }
    const [counts, page] = await Promise.all([
      apiClient.sendRequest<DashboardCounts>({ url: '/dashboard/counts', params }),
      apiClient.sendRequest<ReportPage>({ url: '/reports', params: { limit: LATEST_REPORT_COUNT } }),
    ])
    return { counts, latestReports: page.items }
  }
}

export const dashboardApi = generatedApi.injectEndpoints({
  endpoints: (build) => ({
    getDashboard: build.query<Dashboard, void>({
      queryFn: (_arg, api) => runQueryThunk(api, fetchDashboard()),
      providesTags: ['ReportList'],
    }),
  }),
})
