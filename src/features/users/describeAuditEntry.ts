import { ROLE_APPEARANCES } from '@/features/auth/roles'
import { EVENT_APPEARANCES } from '@/features/routing/routeEvents'
import type { AuditEntryResponse } from '@/services/api/generated'
import { joinDetails } from '@/utils/text'

import { USER_STATUS_APPEARANCES } from './userStatuses'

const APPEARANCES_BY_VALUE: Record<string, { label: string }> = {
  ...ROLE_APPEARANCES,
  ...USER_STATUS_APPEARANCES,
  ...EVENT_APPEARANCES,
}

export function describeAuditEntry({ action, oldValue, newValue }: AuditEntryResponse): {
  title: string
  detail: string
} {
  switch (action) {
    case 'approved':
      return { title: 'Approved', detail: formatEnumValue(newValue) }
    case 'rejected':
      return { title: 'Rejected', detail: newValue ?? 'No reason given' }
    case 'role_changed':
      return { title: 'Role changed', detail: formatChange(formatEnumValue(oldValue), formatEnumValue(newValue)) }
    case 'status_changed':
      return { title: 'Status changed', detail: formatChange(formatEnumValue(oldValue), formatEnumValue(newValue)) }
    case 'company_changed':
      return { title: 'Company changed', detail: formatChange(oldValue, newValue) }
    case 'supplier_code_changed':
      return { title: 'Supplier code changed', detail: formatChange(oldValue, newValue) }
    case 'route_added':
      return { title: 'Notification route added', detail: formatEnumValue(newValue) }
    case 'route_removed':
      return { title: 'Notification route removed', detail: formatEnumValue(oldValue) }
  }
}

/** A route's value joins its event and role with a colon. */
function formatEnumValue(value: string | null): string {
  return joinDetails(...(value ?? '').split(':').map((part) => APPEARANCES_BY_VALUE[part]?.label))
}

function formatChange(oldText: string | null, newText: string | null): string {
  return `${oldText || 'None'} → ${newText || 'None'}`
}
