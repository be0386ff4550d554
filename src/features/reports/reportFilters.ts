import type { ListReportsApiArg } from '@/services/api/generated'
import type { ReportStatus, ReportType } from '@/services/api/types'

export type StatusFilter = ReportStatus | 'active' | 'closedToday'

export type ReportFilters = { q?: string; status?: StatusFilter; type?: ReportType; supplier?: string }

export function toListParams({ status, ...params }: ReportFilters, dayStart: string): ListReportsApiArg {
  if (status === 'active') return { ...params, isActive: true }
  if (status === 'closedToday') return { ...params, closedSince: dayStart }
  return { ...params, status }
}
