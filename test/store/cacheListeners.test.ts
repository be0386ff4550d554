import { signOut, syncSession } from '@/features/auth/sessionThunks'
import { reportsApi } from '@/features/reports/reportsApi'
import type { AppStore } from '@/store/createStore'

import { delayResponse } from '../support/api/interceptors'
import { addReport, createSignedInFixture, type Fixture } from '../support/fixture'
import { startStore } from '../support/startStore'

const { listReports } = reportsApi.endpoints

let fixture: Fixture
let store: AppStore

beforeEach(async () => {
  fixture = await createSignedInFixture({ role: 'monitor' })
  addReport(fixture)
  store = await startStore(fixture)
})

async function demoteUser() {
  fixture.user.role = 'supplier'
  await store.dispatch(syncSession())
}

const getCachedReports = () => listReports.select({})(store.getState()).data

describe.each([
  ['a sign-out', () => store.dispatch(signOut())],
  ['a role change', demoteUser],
])('%s', (_name, changeSession) => {
  it('discards cached responses', async () => {
    await store.dispatch(listReports.initiate({})).unwrap()

    await changeSession()

    expect(getCachedReports()).toBeUndefined()
  })

  it('discards a response in flight', async () => {
    fixture.api.interceptNext('GET /reports', delayResponse(5000))
    store.dispatch(listReports.initiate({}))
    await jest.advanceTimersByTimeAsync(1000)

    await changeSession()
    await jest.advanceTimersByTimeAsync(5000)

    expect(getCachedReports()).toBeUndefined()
  })

  it('clears the offline cache', async () => {
    await fixture.device.cacheDatabase.setItem('reports', '[]')

    await changeSession()

    expect(fixture.device.cacheDatabase.items.size).toBe(0)
  })

  it('deletes downloaded files', async () => {
    fixture.device.downloadStore.paths.add('original/plan.pdf')

    await changeSession()

    expect(fixture.device.downloadStore.paths.size).toBe(0)
  })
})
