import type { ReportUpdate } from '@/services/api/types'

export function getUpdateTitle({ action, fromStatus, toStatus }: ReportUpdate): string {
  if (action !== null) return action
  if (fromStatus === 'closed') return 'Report reopened'
  if (toStatus === 'closed') return 'Report closed'
  return toStatus === null ? 'Note added' : 'Status changed'
}
