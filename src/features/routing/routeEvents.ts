import type { Appearance } from '@/components/ui/Pill'
import type { NotificationRouteResponse, RouteEvent } from '@/services/api/generated'
import type { Role } from '@/services/api/types'

export const ROUTE_EVENTS: RouteEvent[] = ['report_created', 'update_posted', 'registration']

export const EVENT_APPEARANCES: Record<RouteEvent, Appearance> = {
  report_created: { label: 'New report', icon: 'alert-circle', tone: 'error' },
  update_posted: { label: 'Update', icon: 'chatbubble-ellipses', tone: 'info' },
  registration: { label: 'Registration', icon: 'person-add', tone: 'stoppage' },
}

export const BUILT_IN_RECIPIENTS: Record<RouteEvent, string> = {
  report_created: 'Monitors and admins',
  update_posted: 'The report’s supplier',
  registration: 'Admins',
}

const ROLE_GROUP_LABELS: Record<Role, string> = {
  supplier: 'All suppliers',
  monitor: 'All monitors',
  admin: 'All admins',
}

export function getRecipientLabel({ targetRole, targetUserName }: NotificationRouteResponse): string {
  return targetRole ? ROLE_GROUP_LABELS[targetRole] : (targetUserName ?? '')
}
