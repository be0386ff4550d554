import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit'
import type { BaseQueryApi } from '@reduxjs/toolkit/query'

import type { ThunkExtra } from '@/store/createStore'

import { toErrorData, type AppErrorData } from '../AppError'

/** Runs a thunk as the body of an RTK Query endpoint, which expects a failure as a returned value. */
export async function runQueryThunk<Data, State>(
  api: BaseQueryApi,
  thunk: ThunkAction<Promise<Data>, State, ThunkExtra, UnknownAction>,
): Promise<{ data: Data } | { error: AppErrorData }> {
  // RTK Query types the store's state and extra argument as unknown.
  const dispatch = api.dispatch as ThunkDispatch<State, ThunkExtra, UnknownAction>
  try {
    return { data: await dispatch(thunk) }
  } catch (error) {
    return { error: toErrorData(error) }
  }
}
