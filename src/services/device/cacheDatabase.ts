import { SQLiteStorage } from 'expo-sqlite/kv-store'

import type { KeyValueStore } from './keyValueStore'

export type CacheDatabase = KeyValueStore & { clear: () => Promise<void> }

export const sqliteCacheDatabase: CacheDatabase = new SQLiteStorage('offline-cache')
