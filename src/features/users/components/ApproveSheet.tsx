import type { ReactNode } from 'react'

import type { User } from '@/services/api/types'

import { usersApi } from '../usersApi'
import { RoleSheet } from './RoleSheet'

export function ApproveSheet({ user, onClose }: { user: User; onClose: () => void }): ReactNode {
  const [approveUser] = usersApi.useApproveUserMutation()
  return (
    <RoleSheet
      user={user}
      title={`Approve ${user.fullName}`}
      saveLabel="Approve account"
      saveRole={(role) => approveUser({ userId: user.id, approveUserRequest: { role } }).unwrap()}
      onClose={onClose}
    />
  )
}
