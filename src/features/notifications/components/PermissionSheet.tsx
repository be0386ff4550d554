import type { ReactNode } from 'react'

import { ConfirmSheet } from '@/components/ui/ConfirmSheet'
import { isStaff } from '@/features/auth/roles'
import { useCurrentUser } from '@/features/auth/useCurrentUser'
import { useAppDispatch } from '@/store/hooks'

import { setPushEnabled } from '../pushRegistration'

const STAFF_REASON = 'Flareline alerts you the moment a supplier reports an emergency, even when the app is closed.'
const SUPPLIER_REASON = 'Flareline tells you when the monitoring team answers your report, even when the app is closed.'

export function PermissionSheet(): ReactNode {
  const dispatch = useAppDispatch()
  const user = useCurrentUser()
  return (
    <ConfirmSheet
      title="Turn on notifications?"
      message={isStaff(user) ? STAFF_REASON : SUPPLIER_REASON}
      confirmLabel="Turn on"
      cancelLabel="Not now"
      isDismissible={false}
      onConfirm={() => dispatch(setPushEnabled(true))}
      onClose={() => dispatch(setPushEnabled(false))}
    />
  )
}
