import { expect, test } from './support/fixtures'

test('two open reports and one in progress make Total active 3', async ({ api, phone }) => {
  const supplier = await api.createUser('supplier')
  const monitor = await api.createUser('monitor')
  await api.createReport(supplier)
  await api.createReport(supplier)
  await api.createUpdate(monitor, await api.createReport(supplier), { toStatus: 'in_progress' })
  await api.createUpdate(monitor, await api.createReport(supplier), { toStatus: 'closed' })

  await phone.signIn(monitor)

  await expect(phone.page.getByLabel('Total active: 3')).toBeVisible()
})

test('the supplier reads how a monitor took the report to closure', async ({ api, phone, openDevice }) => {
  const supplier = await api.createUser('supplier')
  const report = await api.createReport(supplier)
  const monitorPhone = await openDevice({ user: await api.createUser('monitor') })
  await monitorPhone.getReportCard(report).click()
  await monitorPhone.postStatusChange('In progress')
  await monitorPhone.postStatusChange('Closed')

  await phone.signIn(supplier)
  await phone.getReportCard(report).click()

  await expect(phone.getTimelineEntries()).toHaveText([/Report filed/, /Open.*In progress/, /In progress.*Closed/])
})

test('a colleague’s report is hidden from a supplier in the list and by direct link', async ({ api, phone }) => {
  const company = { companyName: 'Northfield Castings' }
  const report = await api.createReport(await api.createUser('supplier', company))

  await phone.signIn(await api.createUser('supplier', company))
  await expect(phone.getText('No reports yet')).toBeVisible()

  await phone.openReportLink(report)
  await expect(phone.getText('Report not found')).toBeVisible()
})
