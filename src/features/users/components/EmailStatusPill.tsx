import type { ReactNode } from 'react'

import { Pill } from '@/components/ui/Pill'

export function EmailStatusPill({ isConfirmed }: { isConfirmed: boolean }): ReactNode {
  if (isConfirmed) return <Pill label="Email confirmed" icon="checkmark-circle" tone="success" />
  return <Pill label="Email not confirmed" icon="help-circle" tone="warning" />
}
