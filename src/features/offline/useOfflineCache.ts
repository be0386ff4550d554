import { useEffect, useState } from 'react'

import type { QueryState } from '@/components/feedback/queryState'
import { useCurrentUser } from '@/features/auth/useCurrentUser'
import { useServices } from '@/services/AppServices'
import { createStoredValue } from '@/storage/jsonStorage'

/** Increase this when a cached response gains a field that screens rely on. Older entries are then ignored. */
const CACHE_VERSION = 1

type Snapshot = Pick<QueryState, 'currentData' | 'fulfilledTimeStamp'>

/**
 * Saves each result of `query` on the device, and substitutes the saved result while the query has none.
 * A null `name` disables the cache.
 */
export function useOfflineCache<Query extends QueryState>(name: string | null, query: Query): Query {
  const { cacheDatabase } = useServices()
  const user = useCurrentUser()
  const key = name && `v${CACHE_VERSION}.${user.id}.${user.role}.${name}`
  const { currentData, fulfilledTimeStamp } = query
  const [cached, setCached] = useState<{ key: string; snapshot: Snapshot | null }>()

  useEffect(() => {
    if (key === null) return
    const storedSnapshot = createStoredValue<Snapshot>(cacheDatabase, key)
    if (currentData === undefined) void storedSnapshot.load().then((snapshot) => setCached({ key, snapshot }))
    else void storedSnapshot.trySave({ currentData, fulfilledTimeStamp })
  }, [cacheDatabase, currentData, fulfilledTimeStamp, key])

  return currentData === undefined && cached?.key === key ? { ...query, ...cached.snapshot } : query
}

/** Search results are not cached, because the number of search terms is unbounded. */
export function getListCacheName(listName: string, filters: { q?: string }): string | null {
  return filters.q ? null : `${listName}.${JSON.stringify(filters, Object.keys(filters).sort())}`
}
