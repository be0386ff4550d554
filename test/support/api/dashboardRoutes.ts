import type { DashboardCounts } from '@/services/api/types'

import { createJsonResponse, requireUser, type ApiRequest, type Routes } from './route'

const ESCALATION_DELAY_MS = 300_000

function getCounts({ database: { reports }, params: { dayStart = '' } }: ApiRequest) {
  const open = reports.filter(({ status }) => status === 'open').length
  const inProgress = reports.filter(({ status }) => status === 'in_progress').length
  const queue = reports.filter(({ acknowledgedAt }) => acknowledgedAt === null)
  return createJsonResponse<DashboardCounts>({
    open,
    inProgress,
    closedToday: reports.filter(({ closedAt }) => closedAt && new Date(closedAt) >= new Date(dayStart)).length,
    totalActive: open + inProgress,
    unacknowledged: queue.length,
    overdue: queue.filter(({ createdAt }) => Date.now() - Date.parse(createdAt) >= ESCALATION_DELAY_MS).length,
    oldestUnacknowledgedAt: queue.at(-1)?.createdAt ?? null,
  })
}

export const dashboardRoutes = {
  'GET /dashboard/counts': requireUser(getCounts),
  'GET /dashboard/overview': requireUser(({ database }) => createJsonResponse(database.overview)),
} satisfies Routes
