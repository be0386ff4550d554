import type { KeyValueStore } from '@/services/device/keyValueStore'

export type StoredValue<Value> = {
  /** Resolves to null for a missing or unreadable value, because a storage failure must not prevent a report. */
  load: () => Promise<Value | null>
  loadOrThrow: () => Promise<Value | null>
  save: (value: Value) => Promise<void>
  /** Ignores a failure, such as a full disk. For a value that the app can also work with from memory. */
  trySave: (value: Value) => Promise<void>
  remove: () => Promise<void>
}

/** `key` names the format version. A change to `Value` that old data cannot satisfy needs a migration. */
export function createStoredValue<Value>(store: KeyValueStore, key: string): StoredValue<Value> {
  async function loadOrThrow(): Promise<Value | null> {
    const json = await store.getItem(key)
    // Only `save` writes this key, so the stored JSON has this type.
    return json === null ? null : (JSON.parse(json) as Value)
  }

  const save = (value: Value): Promise<void> => store.setItem(key, JSON.stringify(value))

  return {
    load: () => loadOrThrow().catch(() => null),
    loadOrThrow,
    save,
    trySave: (value) => save(value).catch(() => undefined),
    remove: () => store.removeItem(key),
  }
}
