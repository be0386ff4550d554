import { useState, type ReactNode } from 'react'

import { DetailRow } from '@/components/ui/DetailRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { Screen } from '@/components/ui/Screen'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { TextButton } from '@/components/ui/TextButton'
import { IdentityCard } from '@/features/auth/components/IdentityCard'
import { useCurrentUser } from '@/features/auth/useCurrentUser'
import { NotificationSettings } from '@/features/notifications/components/NotificationSettings'

import { EditProfileSheet } from '../components/EditProfileSheet'
import { SecuritySettings } from '../components/SecuritySettings'
import { SignOutButton } from '../components/SignOutButton'

export function ProfileScreen(): ReactNode {
  const user = useCurrentUser()
  const [isEditing, setIsEditing] = useState(false)
  const editButton = (
    <TextButton
      label="Edit"
      accessibilityLabel="Edit your details"
      color="onBrand"
      onPress={() => setIsEditing(true)}
    />
  )
  return (
    <Screen title="Profile" trailing={editButton}>
      <ScrollContent>
        <IdentityCard user={user} />
        <RowGroup>
          <DetailRow icon="business-outline" label="Company" value={user.companyName} />
          {user.supplierCode !== null && (
            <DetailRow icon="barcode-outline" label="Supplier code" value={user.supplierCode} />
          )}
          <DetailRow
            icon="call-outline"
            label="Phone"
            value={user.phoneNumber ?? 'Add'}
            onPress={() => setIsEditing(true)}
          />
        </RowGroup>
        <NotificationSettings />
        <SecuritySettings />
        <SignOutButton />
      </ScrollContent>
      {isEditing && <EditProfileSheet onClose={() => setIsEditing(false)} />}
    </Screen>
  )
}
