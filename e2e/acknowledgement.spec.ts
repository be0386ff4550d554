import { makeReportOverdue } from './support/escalation'
import { expect, test } from './support/fixtures'

test('the supplier sees who acknowledged the report', async ({ api, phone, openDevice }) => {
  const supplier = await api.createUser('supplier')
  const report = await api.createReport(supplier)
  await phone.signIn(supplier)
  await phone.getReportCard(report).click()
  const monitorPhone = await openDevice({ user: await api.createUser('monitor', { fullName: 'Dana Brooks' }) })
  await monitorPhone.getReportCard(report).click()

  await monitorPhone.tapButton('Acknowledge')

  await expect(phone.getText('Assigned to Dana Brooks')).toBeVisible()
  await expect(phone.getTimelineEntries()).toHaveText([/Report filed/, /Acknowledged.*Dana Brooks/])
})

test('an escalation alerts a monitor and opens the queue, oldest first', async ({ api, openDevice }) => {
  const supplier = await api.createUser('supplier')
  const overdueReport = await api.createReport(supplier)
  const recentReport = await api.createReport(supplier)
  const acknowledgedReport = await api.createReport(supplier)
  const monitor = await api.createUser('monitor')
  await api.createUpdate(monitor, acknowledgedReport, { note: 'Calling the site' })
  const phone = await openDevice({ keepsBanners: true })
  await phone.signInAndRegisterPush(monitor)

  await makeReportOverdue(overdueReport.id)
  await phone.tapButton(/^Notification: 1 report is still unacknowledged/)

  await expect(phone.getButton(/INC-/)).toHaveText([
    new RegExp(overdueReport.reference),
    new RegExp(recentReport.reference),
  ])
})
