import { reportsApi } from '@/features/reports/reportsApi'
import { baseApi } from '@/services/api/baseApi'
import { getReportTags } from '@/services/api/reportTags'
import type { Report } from '@/services/api/types'
import type { AppStore } from '@/store/createStore'

import { delayResponse, stallRequest } from '../../support/api/interceptors'
import { addReport, createSignedInFixture, type Fixture } from '../../support/fixture'
import { flushPromises, startStore } from '../../support/startStore'

const { getReport, listReportPages } = reportsApi.endpoints

let fixture: Fixture
let store: AppStore
let report: Report

beforeEach(async () => {
  fixture = await createSignedInFixture({ role: 'monitor' })
  report = addReport(fixture)
  store = await startStore(fixture)
})

async function subscribeToReport() {
  store.dispatch(getReport.initiate({ reportId: report.id }))
  await flushPromises()
}

async function closeReport() {
  report.status = 'closed'
  store.dispatch(baseApi.util.invalidateTags(getReportTags(report.id)))
  await flushPromises()
}

const getCachedStatus = () => getReport.select({ reportId: report.id })(store.getState()).data?.status

it('refetches a changed report without waiting for a slow list', async () => {
  fixture.api.interceptNext('GET /reports', stallRequest)
  store.dispatch(listReportPages.initiate({}))
  await subscribeToReport()

  await closeReport()

  expect(getCachedStatus()).toBe('closed')
})

it('refetches a report that changed while its response was in flight', async () => {
  fixture.api.interceptNext('GET /reports/:id', delayResponse(1000))
  await subscribeToReport()

  await closeReport()
  await jest.advanceTimersByTimeAsync(1000)

  expect(getCachedStatus()).toBe('closed')
})
