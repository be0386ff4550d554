import { useState, type ReactNode } from 'react'

import { DetailRow } from '@/components/ui/DetailRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { ROLE_APPEARANCES } from '@/features/auth/roles'
import { useDateTimeFormat } from '@/hooks/useDateTimeFormat'
import type { User } from '@/services/api/types'

import { useUpdateUser } from '../useUpdateUser'
import { EditCompanySheet } from './EditCompanySheet'
import { RoleSheet } from './RoleSheet'

export function AccountDetails({ user }: { user: User }): ReactNode {
  const { formatDateTime } = useDateTimeFormat()
  const updateUser = useUpdateUser(user.id)
  const [openSheet, setOpenSheet] = useState<'role' | 'company' | null>(null)
  return (
    <>
      <RowGroup>
        {user.role && (
          <DetailRow
            icon="shield-outline"
            label="Role"
            value={ROLE_APPEARANCES[user.role].label}
            onPress={() => setOpenSheet('role')}
          />
        )}
        <DetailRow
          icon="business-outline"
          label="Company"
          value={user.companyName}
          onPress={() => setOpenSheet('company')}
        />
        <DetailRow
          icon="barcode-outline"
          label="Supplier code"
          value={user.supplierCode ?? 'None'}
          onPress={() => setOpenSheet('company')}
        />
      </RowGroup>
      <RowGroup>
        <DetailRow icon="mail-outline" label="Email" value={user.isEmailConfirmed ? 'Confirmed' : 'Not confirmed'} />
        {user.phoneNumber !== null && <DetailRow icon="call-outline" label="Phone" value={user.phoneNumber} />}
        <DetailRow
          icon="pulse-outline"
          label="Last active"
          value={user.lastActiveAt ? formatDateTime(user.lastActiveAt) : 'Never'}
        />
        <DetailRow icon="calendar-outline" label="Registered" value={formatDateTime(user.createdAt)} />
        {user.rejectReason !== null && (
          <DetailRow icon="close-circle-outline" label="Reason for rejection" value={user.rejectReason} />
        )}
      </RowGroup>
      {openSheet === 'role' && (
        <RoleSheet
          user={user}
          title="Change role"
          saveLabel="Save role"
          saveRole={(role) => updateUser({ role })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'company' && <EditCompanySheet user={user} onClose={() => setOpenSheet(null)} />}
    </>
  )
}
