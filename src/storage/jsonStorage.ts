import type { KeyValueStore } from '@/services/device/keyValueStore'

export type StoredValue<Value> = {
  load: () => Promise<Value | null>
  save: (value: Value) => Promise<void>
  remove: () => Promise<void>
}

/** `key` names the format version. A change to `Value` that old data cannot satisfy needs a migration. */
export function createStoredValue<Value>(store: KeyValueStore, key: string): StoredValue<Value> {
  return {
    async load() {
      const json = await store.getItem(key)
      // Only `save` writes this key, so the stored JSON has this type.
      return json === null ? null : (JSON.parse(json) as Value)
    },
    save: (value) => store.setItem(key, JSON.stringify(value)),
    remove: () => store.removeItem(key),
  }
}
