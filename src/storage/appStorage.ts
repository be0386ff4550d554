import type { TokenPair, User } from '@/services/api/types'
import type { AppServices } from '@/services/AppServices'

import type { Draft, PendingPick } from './draft'
import { createStoredValue, type StoredValue } from './jsonStorage'

export type AppStorage = {
  tokens: StoredValue<TokenPair>
  user: StoredValue<User>
  /** Refresh tokens of sessions that were signed out and that the server has not revoked yet. */
  unrevokedTokens: StoredValue<string[]>
  clockOffsetMs: StoredValue<number>
  dutyPhoneNumber: StoredValue<string | null>
  pendingPick: StoredValue<PendingPick>
  /** Null until the user has chosen on this device. */
  getIsPushEnabled: (userId: string) => StoredValue<boolean>
  getDrafts: (userId: string) => StoredValue<Draft[]>
}

export function createAppStorage({ secureStore, localStore }: AppServices): AppStorage {
  return {
    tokens: createStoredValue(secureStore, 'v1.tokens'),
    user: createStoredValue(secureStore, 'v1.user'),
    unrevokedTokens: createStoredValue(secureStore, 'v1.unrevokedTokens'),
    clockOffsetMs: createStoredValue(localStore, 'v1.clockOffsetMs'),
    dutyPhoneNumber: createStoredValue(localStore, 'v1.dutyPhoneNumber'),
    pendingPick: createStoredValue(localStore, 'v1.pendingPick'),
    getIsPushEnabled: (userId) => createStoredValue(localStore, `v1.isPushEnabled.${userId}`),
    getDrafts: (userId) => createStoredValue(localStore, `v1.drafts.${userId}`),
  }
}
