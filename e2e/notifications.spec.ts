import { expect, test } from './support/fixtures'
import { SocketProxy } from './support/SocketProxy'

test('a monitor receives a push within seconds, and tapping it opens the report', async ({ api, phone }) => {
  await phone.signInAndRegisterPush(await api.createUser('monitor'))

  const report = await api.createReport(await api.createUser('supplier'))
  await expect
    .poll(() => phone.page.evaluate(() => window.fakePush.sentPayloads))
    .toMatchObject([{ title: `New emergency ${report.reference}` }])
  await phone.page.evaluate(() => window.fakePush.sentPayloads.forEach(window.fakePush.triggerOpen))

  await expect(phone.getHeading(report.reference)).toBeVisible()
})

test('an open report shows a colleague’s update without a push or polling', async ({ api, phone }) => {
  const report = await api.createReport(await api.createUser('supplier'))
  const colleague = await api.createUser('monitor')
  const socketProxy = new SocketProxy(phone.page)
  await socketProxy.install()
  await phone.signIn(await api.createUser('monitor'))
  await socketProxy.waitForConnectionCount(1)
  await phone.getReportCard(report).click()
  await expect(phone.getText('Report filed')).toBeVisible()

  await api.createUpdate(colleague, report, { note: 'Fire brigade on site' })

  // The assertion's timeout is shorter than the polling interval.
  await expect(phone.getText('Fire brigade on site')).toBeVisible()
})

test('the socket reconnects after its access token has expired', async ({ api, openDevice }) => {
  const phone = await openDevice({ keepsBanners: true })
  const socketProxy = new SocketProxy(phone.page)
  await socketProxy.install()
  // Without push, only the socket can cause a banner.
  await phone.page.evaluate(() => (window.fakePush.permission = 'denied'))
  await phone.signIn(await api.createUser('monitor'))
  await socketProxy.waitForConnectionCount(1)
  await expect(phone.getText('No incidents reported')).toBeVisible()
  const supplier = await api.createUser('supplier')

  await socketProxy.expireAccessToken()
  await socketProxy.waitForConnectionCount(2)
  const report = await api.createReport(supplier)

  await expect(phone.getBanner()).toContainText(report.reference)
})
