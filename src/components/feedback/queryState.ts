import type { Page } from '@/services/api/types'

/** The part of an RTK Query hook's result that the loading, error and stale states need. */
export type QueryState<Data = unknown> = {
  currentData?: Data
  /** Stays set during a refetch, until one succeeds. */
  error?: unknown
  fulfilledTimeStamp?: number
  refetch: () => Promise<unknown>
}

export type PagedQueryState<Item> = QueryState<{ pages: Page<Item>[] }> & {
  hasNextPage: boolean
  isFetchingNextPage: boolean
  fetchNextPage: () => unknown
}
