import initSqlJs, { type Database, type SqlValue } from 'sql.js'

import { sqliteCacheDatabase } from '@/services/device/cacheDatabase'

let mockDatabase: Database

// expo-sqlite's key-value store runs unchanged, on a WebAssembly build of SQLite instead of the native one.
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () => ({
    withTransactionAsync: (task: () => Promise<void>) => task(),
    execAsync: async (sql: string) => mockDatabase.exec(sql),
    runAsync: async (sql: string, ...params: SqlValue[]) => ({
      changes: mockDatabase.run(sql, params).getRowsModified(),
    }),
    async getFirstAsync(sql: string, ...params: SqlValue[]) {
      const statement = mockDatabase.prepare(sql, params)
      const row = statement.step() ? statement.getAsObject() : null
      statement.free()
      return row
    },
  }),
}))

beforeAll(async () => {
  mockDatabase = new (await initSqlJs()).Database()
})

beforeEach(() => sqliteCacheDatabase.setItem('reports', '[]'))

it('returns the latest value of a key', async () => {
  await sqliteCacheDatabase.setItem('reports', `["O'Brien 火災"]`)

  expect(await sqliteCacheDatabase.getItem('reports')).toBe(`["O'Brien 火災"]`)
})

it('has no value after it is cleared', async () => {
  await sqliteCacheDatabase.clear()

  expect(await sqliteCacheDatabase.getItem('reports')).toBeNull()
})
