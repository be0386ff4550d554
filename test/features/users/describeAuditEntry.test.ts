import { EVENT_APPEARANCES } from '@/features/routing/routeEvents'
import { describeAuditEntry } from '@/features/users/describeAuditEntry'

import { buildAuditEntry } from '../../support/factories'

const EVENT_LABEL = EVENT_APPEARANCES.update_posted.label

it.each([
  ['approved', null, 'monitor', 'Approved', 'Monitor'],
  ['rejected', null, null, 'Rejected', 'No reason given'],
  ['role_changed', 'supplier', 'monitor', 'Role changed', 'Supplier → Monitor'],
  ['company_changed', 'Sato', 'Sato: Springs', 'Company changed', 'Sato → Sato: Springs'],
  ['supplier_code_changed', null, 'S-17', 'Supplier code changed', 'None → S-17'],
  ['route_added', null, 'update_posted', 'Notification route added', EVENT_LABEL],
  ['route_removed', 'update_posted:monitor', null, 'Notification route removed', `${EVENT_LABEL} · Monitor`],
] as const)('describes %s from %s to %s', (action, oldValue, newValue, title, detail) => {
  expect(describeAuditEntry(buildAuditEntry({ action, oldValue, newValue }))).toEqual({ title, detail })
})
