import type { PagedQueryState, QueryState } from '@/components/feedback/queryState'
import { getListCacheName, useOfflineCache } from '@/features/offline/useOfflineCache'
import { POLLING_OPTIONS } from '@/services/api/polling'
import type { User } from '@/services/api/types'

import type { UserFilters } from './userFilters'
import { usersApi } from './usersApi'

export function useUser(userId: string): QueryState<User> {
  return useOfflineCache(`user.${userId}`, usersApi.useGetUserQuery({ userId }))
}

export function useUserList(filters: UserFilters): PagedQueryState<User> {
  return useOfflineCache(
    getListCacheName('users', filters),
    usersApi.useListUserPagesInfiniteQuery(filters, POLLING_OPTIONS),
  )
}

export function usePendingCount(): number | undefined {
  return usersApi.useGetUserCountsQuery(undefined, POLLING_OPTIONS).data?.pending
}
