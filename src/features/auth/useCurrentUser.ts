import { createContext, use } from 'react'

import type { User } from '@/services/api/types'

export const CurrentUserContext = createContext<User | null>(null)

export function useCurrentUser(): User {
  const user = use(CurrentUserContext)
  if (user === null) throw new Error('useCurrentUser was called without a signed-in user')
  return user
}
