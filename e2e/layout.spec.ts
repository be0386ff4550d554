import { expect, test } from './support/fixtures'
import { PAGE_SIZE } from '../src/services/api/pagination'

test('a tablet shows list and detail side by side in landscape only', async ({ api, openDevice }) => {
  const report = await api.createReport(await api.createUser('supplier'))
  const tablet = await openDevice({ user: await api.createUser('monitor'), viewport: { width: 1180, height: 820 } })

  await tablet.getReportCard(report).click()
  await expect(tablet.getHeading(report.reference)).toBeInViewport()
  await expect(tablet.getReportCard(report)).toBeInViewport()

  await tablet.page.setViewportSize({ width: 820, height: 1180 })
  await expect(tablet.getReportCard(report)).toBeHidden()
  await expect(tablet.getHeading(report.reference)).toBeInViewport()
})

test('scrolling the Incident List loads the next page', async ({ api, phone }) => {
  const supplier = await api.createUser('supplier')
  const oldestReport = await api.createReport(supplier)
  await Promise.all(Array.from({ length: PAGE_SIZE }, () => api.createReport(supplier)))
  await phone.signIn(await api.createUser('monitor'))
  await phone.openTab('Incidents')
  await phone.getButton(/INC-/).first().hover()

  await expect(async () => {
    await phone.page.mouse.wheel(0, 3000)
    await expect(phone.getReportCard(oldestReport)).toBeInViewport({ timeout: 200 })
  }).toPass({ timeout: 10_000 })
})
