import { useState, type ReactNode } from 'react'

import { PagedList } from '@/components/feedback/PagedList'
import { NoMatches } from '@/components/filters/NoMatches'
import { Screen } from '@/components/ui/Screen'
import { SplitView, useSelection } from '@/components/ui/SplitView'
import type { TabScreenProps } from '@/navigation/types'

import { UserCard } from '../components/UserCard'
import { UserEdit } from '../components/UserEdit'
import { UserFilterBar } from '../components/UserFilterBar'
import type { UserFilters } from '../userFilters'
import { useUserList } from '../useUserQueries'

export function UserListScreen({ navigation }: TabScreenProps<'Users'>): ReactNode {
  const [filters, setFilters] = useState<UserFilters>({})
  const query = useUserList(filters)
  const selection = useSelection((userId) => navigation.navigate('UserEdit', { userId }))
  return (
    <SplitView
      selection={selection}
      placeholderTitle="No user selected"
      renderDetail={(userId, onBack) => <UserEdit userId={userId} onBack={onBack} />}
    >
      <Screen title="Users">
        <UserFilterBar filters={filters} onChange={setFilters} />
        <PagedList
          key={JSON.stringify(filters)}
          query={query}
          renderItem={(user) => (
            <UserCard user={user} isSelected={user.id === selection.selectedId} onPress={selection.selectItem} />
          )}
          errorTitle="Couldn’t load users"
          emptyState={<NoMatches onClear={() => setFilters({})} />}
          topInset={6}
        />
      </Screen>
    </SplitView>
  )
}
