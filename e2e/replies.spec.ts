import { expect, test } from './support/fixtures'

test('a monitor reads the supplier’s reply and its impact', async ({ api, phone, openDevice }) => {
  const supplier = await api.createUser('supplier')
  const report = await api.createReport(supplier, { productionStatus: 'stopped' })
  await phone.signIn(await api.createUser('monitor'))
  await phone.getReportCard(report).click()
  const supplierPhone = await openDevice({ user: supplier, timezoneId: 'America/Detroit' })
  await supplierPhone.getReportCard(report).click()

  await supplierPhone.tapButton('Reply')
  await supplierPhone.fillFields({ Message: 'Line 2 is back.', 'Affected parts': 'BRK-2210', 'Days of stock': '4' })
  await supplierPhone.selectChoice('Reduced')
  await supplierPhone.tapButton(/^Expected recovery/)
  await supplierPhone.fillFields({ Date: '2030-03-01' })
  await supplierPhone.tapButton('Done')
  await supplierPhone.tapButton('Send reply')

  await expect(phone.getTimelineEntries()).toHaveText([
    /Report filed.*Stopped/,
    /Supplier reply.*Line 2 is back.*Reduced.*1 Mar 2030.*BRK-2210.*Days of stock4/,
  ])
})
