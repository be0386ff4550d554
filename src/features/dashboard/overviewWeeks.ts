import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'

import { REPORT_TYPES } from '@/features/reports/appearances'
import type { OverviewWeek } from '@/services/api/generated'

export function formatWeekStart(weekStart: string): string {
  return format(parseISO(weekStart), 'd MMM')
}

export function countIncidents(week: OverviewWeek): number {
  return REPORT_TYPES.reduce((total, type) => total + week[type], 0)
}
