import { clear, createStore, del, get, set } from 'idb-keyval'

import type { CacheDatabase } from '@/services/device/cacheDatabase'

const store = createStore('offline-cache', 'entries')

export const browserCacheDatabase: CacheDatabase = {
  getItem: async (key) => (await get<string>(key, store)) ?? null,
  setItem: (key, value) => set(key, value, store),
  removeItem: (key) => del(key, store),
  clear: () => clear(store),
}
