import { stat } from 'node:fs/promises'

import type { ActiveUser } from './support/apiClient'
import { expect, test } from './support/fixtures'
import { printDocument } from './support/pdf'
import { SAMPLE_FILES } from './support/sampleFiles'
import type { ReportResponse } from '../src/services/api/generated'

const { firePhoto, smokePhoto, spreadsheet } = SAMPLE_FILES

let monitor: ActiveUser
let report: ReportResponse

test.beforeEach(async ({ api }) => {
  const supplier = await api.createUser('supplier', { companyName: 'Siam Castings' })
  monitor = await api.createUser('monitor')
  report = await api.createReport(supplier, { attachmentPaths: await api.uploadFiles(supplier, [firePhoto]) })
})

test('Generate PDF is not shown on an in-progress report', async ({ api, phone }) => {
  await api.createUpdate(monitor, report, { toStatus: 'in_progress' })
  await phone.signIn(monitor)

  await phone.getReportCard(report).click()

  await expect(phone.getButton('Post update')).toBeVisible()
  await expect(phone.getButton('Generate PDF')).toBeHidden()
})

test('a closed report is shared as a PDF with its header, updates and photos', async ({ api, browser, phone }) => {
  const attachmentPaths = await api.uploadFiles(monitor, [smokePhoto, spreadsheet])
  await api.createUpdate(monitor, report, {
    toStatus: 'in_progress',
    action: 'Called the site',
    note: 'Nobody is hurt',
    attachmentPaths,
  })
  await phone.signIn(monitor)
  await phone.getReportCard(report).click()

  await phone.postStatusChange('Closed')
  await phone.tapButton('Generate PDF')
  const pages = await printDocument(browser, await phone.tapAndDownload('Share'))

  const expectedHeader = [report.reference, 'Fire', 'Siam Castings', report.location, report.description]
  const expectedLog = ['Report filed', 'Called the site', 'Nobody is hurt', spreadsheet.name, 'Report closed']
  expect(pages.map(({ text }) => text).join()).toMatch(new RegExp([...expectedHeader, ...expectedLog].join('.*'), 's'))
  expect(pages.flatMap(({ imageWidths }) => imageWidths)).toEqual([500, 500])
})

test('a PDF holds 60 whole photos in under 15 MB, without a blank page', async ({ api, browser, phone }) => {
  for (const photoCount of [10, 10, 10, 10, 10, 9]) {
    const attachmentPaths = await api.uploadFiles(monitor, Array(photoCount).fill(smokePhoto))
    await api.createUpdate(monitor, report, { note: 'Site photos', attachmentPaths })
  }
  await api.createUpdate(monitor, report, { toStatus: 'closed' })
  await phone.signIn(monitor)
  await phone.getReportCard(report).click()

  await phone.tapButton('Generate PDF')
  const download = await phone.tapAndDownload('Share')
  const pages = await printDocument(browser, download)

  // A photo that is split across two pages is painted on both.
  expect(pages.flatMap(({ imageWidths }) => imageWidths)).toHaveLength(60)
  expect(pages.at(-1)?.text).toContain('Report closed')
  // The PDF stores identical photos once. The HTML holds all 60, so its size is the upper bound.
  expect((await stat(await download.path())).size).toBeLessThan(15 * 1024 ** 2)
})
