import type { ReactNode } from 'react'

import { QueryPlaceholder } from '@/components/feedback/QueryPlaceholder'
import { StaleDataBanner } from '@/components/feedback/StaleDataBanner'
import { Pill } from '@/components/ui/Pill'
import { Screen } from '@/components/ui/Screen'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { IdentityCard } from '@/features/auth/components/IdentityCard'

import { UserHistory } from './UserHistory'
import { USER_STATUS_APPEARANCES } from '../userStatuses'
import { useUser } from '../useUserQueries'
import { AccountDetails } from './AccountDetails'
import { AccountStatusActions } from './AccountStatusActions'
import { UserSkeleton } from './UserSkeleton'

/** A whole screen on phones, and the detail pane on tablets. */
export function UserEdit({ userId, onBack }: { userId: string; onBack?: () => void }): ReactNode {
  const query = useUser(userId)
  const user = query.currentData
  return (
    <Screen title="Edit User" onBack={onBack}>
      <StaleDataBanner query={query} />
      <ScrollContent>
        {user ? (
          <>
            <IdentityCard user={user} extraPill={<Pill {...USER_STATUS_APPEARANCES[user.status]} />} />
            <AccountDetails user={user} />
            <AccountStatusActions user={user} />
            <UserHistory userId={userId} />
          </>
        ) : (
          <QueryPlaceholder query={query} skeleton={<UserSkeleton />} errorTitle="Couldn’t load this user" />
        )}
      </ScrollContent>
    </Screen>
  )
}
