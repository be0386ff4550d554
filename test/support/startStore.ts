import { completeSignIn } from '@/features/auth/sessionThunks'
import { createStore, type AppStore } from '@/store/createStore'
import { startApp } from '@/store/startApp'

import { issueTokens } from './api/accountRoutes'
import { createServices, type Fixture } from './fixture'

export const flushPromises = () => jest.advanceTimersByTimeAsync(0)

/** Launches the app without its screens. A second call with the same fixture is a restart. */
export async function startStore(fixture: Fixture) {
  const store = createStore(createServices(fixture))
  store.dispatch(startApp())
  await flushPromises()
  return store
}

export function signInToStore(store: AppStore, { api, user }: Fixture) {
  return store.dispatch(completeSignIn({ user, ...issueTokens(api.database, user) }))
}
