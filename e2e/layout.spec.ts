import { expect, test } from './support/fixtures'
import { SAMPLE_FILES } from './support/sampleFiles'
import { PAGE_SIZE } from '../src/services/api/pagination'

const SMALL_PHONE_VIEWPORT = { width: 320, height: 568 }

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

test('Sign-in scrolls its error into view in a short window', async ({ openDevice }) => {
  const phone = await openDevice({ viewport: { width: 568, height: 320 } })
  await phone.fillFields({ Email: 'nobody@example.com', Password: 'wrong password' })
  await phone.getButton('Call the monitoring team').scrollIntoViewIfNeeded()

  await phone.tapButton('Sign in')

  await expect(phone.getText('The email or password is incorrect.')).toBeInViewport({ ratio: 1 })
})

test('the duty phone is in view after a failed Submit on a small phone', async ({ api, openDevice }) => {
  const phone = await openDevice({ user: await api.createUser('supplier'), viewport: SMALL_PHONE_VIEWPORT })
  await phone.draftFireReport()
  await phone.selectChoice('Stopped')
  await phone.page.route('**/reports', (route) => route.abort())

  await phone.tapButton('Submit')

  await expect(phone.getButton('Call the team')).toBeInViewport({ ratio: 1 })
})

test('the report can be sent ahead of ten files without scrolling on a small phone', async ({ api, openDevice }) => {
  const phone = await openDevice({ user: await api.createUser('supplier'), viewport: SMALL_PHONE_VIEWPORT })
  await phone.draftFireReport()
  await phone.pickFile(
    'Document',
    Array.from({ length: 10 }, () => SAMPLE_FILES.pdf.path),
  )
  await phone.page.route('**/files', (route) => route.abort())

  await phone.tapButton('Submit')

  await expect(phone.getButton('Send report now, files follow')).toBeInViewport({ ratio: 1 })
})

test('the last triage toggle is in view on a small phone', async ({ api, openDevice }) => {
  const phone = await openDevice({ user: await api.createUser('monitor'), viewport: SMALL_PHONE_VIEWPORT })

  await phone.openTab('Incidents')

  await expect(phone.page.getByRole('checkbox', { name: 'Mine' })).toBeInViewport({ ratio: 0.99 })
})
