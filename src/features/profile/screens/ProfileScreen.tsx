import type { ReactNode } from 'react'

import { Card } from '@/components/ui/Card'
import { DetailRow } from '@/components/ui/DetailRow'
import { Divider } from '@/components/ui/Divider'
import { Screen } from '@/components/ui/Screen'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { IdentityCard } from '@/features/auth/components/IdentityCard'
import { useCurrentUser } from '@/features/auth/useCurrentUser'

import { SignOutButton } from '../components/SignOutButton'

export function ProfileScreen(): ReactNode {
  const user = useCurrentUser()
  return (
    <Screen title="Profile">
      <ScrollContent>
        <IdentityCard user={user} />
        <Card className="gap-3">
          <DetailRow icon="business-outline" label="Company" value={user.companyName} />
          {user.supplierCode !== null && (
            <>
              <Divider />
              <DetailRow icon="barcode-outline" label="Supplier code" value={user.supplierCode} />
            </>
          )}
        </Card>
        <SignOutButton />
      </ScrollContent>
    </Screen>
  )
}
