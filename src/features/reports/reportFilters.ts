import type { ListReportsApiArg } from '@/services/api/generated'
import type { ReportStatus, ReportType } from '@/services/api/types'

export type StatusFilter = ReportStatus | 'active' | 'closedToday'

export type ReportFilters = {
  q?: string
  status?: StatusFilter
  type?: ReportType
  supplier?: string
  isUnacknowledged?: true
  isAssignedToMe?: true
  hasInjuries?: true
  isProductionStopped?: true
}

export function toListParams(
  { status, isProductionStopped, ...filters }: ReportFilters,
  dayStart: string,
): ListReportsApiArg {
  const params: ListReportsApiArg = {
    ...filters,
    productionStatus: isProductionStopped && 'stopped',
    // Unacknowledged reports are a queue, so the longest wait comes first.
    order: filters.isUnacknowledged && 'oldest',
  }
  if (status === 'active') return { ...params, isActive: true }
  if (status === 'closedToday') return { ...params, closedSince: dayStart }
  return { ...params, status }
}
