import { createChoices } from '@/components/ui/ChoiceTiles'
import type { Appearance } from '@/components/ui/Pill'
import type { Role, User } from '@/services/api/types'

const ROLES: Role[] = ['supplier', 'monitor', 'admin']

export const ROLE_APPEARANCES: Record<Role, Appearance> = {
  supplier: { label: 'Supplier', icon: 'business', tone: 'safety' },
  monitor: { label: 'Monitor', icon: 'pulse', tone: 'info' },
  admin: { label: 'Admin', icon: 'shield-checkmark', tone: 'stoppage' },
}

export const ROLE_CHOICES = createChoices(ROLES, ROLE_APPEARANCES)

export function isStaff({ role }: Pick<User, 'role'>): boolean {
  return role === 'monitor' || role === 'admin'
}
