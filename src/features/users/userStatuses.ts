import { createChoices } from '@/components/ui/ChoiceTiles'
import type { Appearance } from '@/components/ui/Pill'
import type { UserStatus } from '@/services/api/types'

export const USER_STATUS_APPEARANCES: Record<UserStatus, Appearance> = {
  active: { label: 'Active', icon: 'checkmark-circle', tone: 'success' },
  pending: { label: 'Pending', icon: 'time', tone: 'warning' },
  disabled: { label: 'Disabled', icon: 'ban', tone: 'neutral' },
  rejected: { label: 'Rejected', icon: 'close-circle', tone: 'error' },
}

export const USER_STATUS_CHOICES = createChoices(['active', 'pending', 'disabled', 'rejected'], USER_STATUS_APPEARANCES)
