import type { ReactNode } from 'react'

import { DetailRow } from '@/components/ui/DetailRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { Screen } from '@/components/ui/Screen'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { IdentityCard } from '@/features/auth/components/IdentityCard'
import { useCurrentUser } from '@/features/auth/useCurrentUser'
import { NotificationSettings } from '@/features/notifications/components/NotificationSettings'

import { SignOutButton } from '../components/SignOutButton'

export function ProfileScreen(): ReactNode {
  const user = useCurrentUser()
  return (
    <Screen title="Profile">
      <ScrollContent>
        <IdentityCard user={user} />
        <RowGroup>
          <DetailRow icon="business-outline" label="Company" value={user.companyName} />
          {user.supplierCode !== null && (
            <DetailRow icon="barcode-outline" label="Supplier code" value={user.supplierCode} />
          )}
        </RowGroup>
        <NotificationSettings />
        <SignOutButton />
      </ScrollContent>
    </Screen>
  )
}
