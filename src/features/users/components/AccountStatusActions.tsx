import { useState, type ReactNode } from 'react'

import { ActionSheet } from '@/components/feedback/ActionSheet'
import { Button } from '@/components/ui/Button'
import type { User } from '@/services/api/types'

import { useUpdateUser } from '../useUpdateUser'
import { ApproveSheet } from './ApproveSheet'
import { RejectSheet } from './RejectSheet'

export function AccountStatusActions({ user }: { user: User }): ReactNode {
  const updateUser = useUpdateUser(user.id)
  const [openSheet, setOpenSheet] = useState<'approve' | 'reject' | 'disable' | 'enable' | null>(null)
  const closeSheet = (): void => setOpenSheet(null)
  const { status, fullName } = user
  return (
    <>
      {(status === 'pending' || status === 'rejected') && (
        <Button label="Approve" onPress={() => setOpenSheet('approve')} />
      )}
      {status === 'pending' && <Button label="Reject" variant="danger" onPress={() => setOpenSheet('reject')} />}
      {status === 'active' && (
        <Button label="Disable account" icon="ban" variant="danger" onPress={() => setOpenSheet('disable')} />
      )}
      {status === 'disabled' && <Button label="Re-enable account" onPress={() => setOpenSheet('enable')} />}

      {openSheet === 'approve' && <ApproveSheet user={user} onClose={closeSheet} />}
      {openSheet === 'reject' && <RejectSheet user={user} onClose={closeSheet} />}
      {openSheet === 'disable' && (
        <ActionSheet
          title={`Disable ${fullName}?`}
          message="They are signed out on every device and can’t sign in again. Their reports stay."
          confirmLabel="Yes, disable"
          action={() => updateUser({ status: 'disabled' })}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'enable' && (
        <ActionSheet
          title={`Re-enable ${fullName}?`}
          message="They can sign in again with their existing password and role."
          confirmLabel="Yes, re-enable"
          action={() => updateUser({ status: 'active' })}
          onClose={closeSheet}
        />
      )}
    </>
  )
}
