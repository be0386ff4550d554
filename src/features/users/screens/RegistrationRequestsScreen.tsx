import { useState, type ReactNode } from 'react'
import { Text } from 'react-native'

import { PagedList } from '@/components/feedback/PagedList'
import { Screen } from '@/components/ui/Screen'
import { StateMessage } from '@/components/ui/StateMessage'
import type { User } from '@/services/api/types'

import { ApproveSheet } from '../components/ApproveSheet'
import { RegistrationCard } from '../components/RegistrationCard'
import { RejectSheet } from '../components/RejectSheet'
import { usePendingCount, useUserList } from '../useUserQueries'

export function RegistrationRequestsScreen(): ReactNode {
  const query = useUserList({ status: 'pending' })
  const pendingCount = usePendingCount()
  const [userToApprove, setUserToApprove] = useState<User | null>(null)
  const [userToReject, setUserToReject] = useState<User | null>(null)
  const header = <Text className="text-caption font-medium text-textMuted">{pendingCount} waiting for approval</Text>
  return (
    <Screen title="Registration Requests">
      <PagedList
        query={query}
        header={pendingCount ? header : undefined}
        renderItem={(user) => <RegistrationCard user={user} onApprove={setUserToApprove} onReject={setUserToReject} />}
        errorTitle="Couldn’t load requests"
        emptyState={
          <StateMessage
            icon="person-add-outline"
            title="No requests waiting"
            message="People who register appear here for your approval."
          />
        }
      />
      {userToApprove && <ApproveSheet user={userToApprove} onClose={() => setUserToApprove(null)} />}
      {userToReject && <RejectSheet user={userToReject} onClose={() => setUserToReject(null)} />}
    </Screen>
  )
}
