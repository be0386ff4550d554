import type { FilterOption } from '@/components/filters/FilterChips'
import { createChoices } from '@/components/ui/ChoiceTiles'
import { REPORT_STATUSES, STATUS_APPEARANCES } from '@/features/reports/appearances'
import type { ReportFilters, StatusFilter } from '@/features/reports/reportFilters'

export type FilterProps = { filters: ReportFilters; onChange: (filters: ReportFilters) => void }

export const STATUS_OPTIONS: FilterOption<StatusFilter>[] = createChoices(REPORT_STATUSES, STATUS_APPEARANCES)

/** The filters behind the dashboard tiles that are not a single status. */
export const DERIVED_STATUS_OPTIONS: FilterOption<StatusFilter>[] = [
  { value: 'active', label: 'Active' },
  { value: 'closedToday', label: 'Closed today' },
]
