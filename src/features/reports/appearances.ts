import { createChoices } from '@/components/ui/ChoiceTiles'
import type { Appearance } from '@/components/ui/Pill'
import type { ReportStatus, ReportType } from '@/services/api/types'

export const REPORT_TYPES = ['fire', 'flood', 'stoppage', 'safety', 'other'] as const
export const REPORT_STATUSES = ['open', 'in_progress', 'closed'] as const

export const TYPE_APPEARANCES: Record<ReportType, Appearance> = {
  fire: { label: 'Fire', icon: 'flame', tone: 'fire' },
  flood: { label: 'Flood', icon: 'water', tone: 'info' },
  stoppage: { label: 'Production stoppage', icon: 'pause-circle', tone: 'stoppage' },
  safety: { label: 'Safety incident', icon: 'medkit', tone: 'safety' },
  other: { label: 'Other', icon: 'ellipsis-horizontal-circle', tone: 'neutral' },
}

export const STATUS_APPEARANCES: Record<ReportStatus, Appearance> = {
  open: { label: 'Open', icon: 'alert-circle', tone: 'error' },
  in_progress: { label: 'In progress', icon: 'time', tone: 'warning' },
  closed: { label: 'Closed', icon: 'checkmark-circle', tone: 'success' },
}

export const TYPE_CHOICES = createChoices(REPORT_TYPES, TYPE_APPEARANCES)
