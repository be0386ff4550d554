/** The part of an RTK Query hook's result that the loading, error and stale states need. */
export type QueryState<Data = unknown> = {
  currentData?: Data
  /** Stays set during a refetch, until one succeeds. */
  error?: unknown
  isFetching: boolean
  fulfilledTimeStamp?: number
  refetch: () => Promise<unknown>
}
