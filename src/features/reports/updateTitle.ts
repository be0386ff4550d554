import type { ReportUpdate } from '@/services/api/types'

export function getUpdateTitle({ kind, action, fromStatus, toStatus }: ReportUpdate): string {
  if (kind === 'acknowledgement') return 'Acknowledged'
  if (kind === 'takeover') return 'Taken over'
  if (kind === 'reply') return 'Supplier reply'
  if (action !== null) return action
  if (fromStatus === 'closed') return 'Report reopened'
  if (toStatus === 'closed') return 'Report closed'
  return toStatus === null ? 'Note added' : 'Status changed'
}
