import { readFile } from 'node:fs/promises'

import type { Device } from './support/Device'
import { expect, test } from './support/fixtures'
import { SAMPLE_FILES } from './support/sampleFiles'
import { dragFingers } from './support/touch'

const { firePhoto, smokePhoto, spreadsheet } = SAMPLE_FILES

test('the supplier opens the spreadsheet of a status update under its own name', async ({ api, phone, openDevice }) => {
  const file = { name: '火災報告.xlsx', mimeType: 'application/octet-stream', buffer: await readFile(spreadsheet.path) }
  const supplier = await api.createUser('supplier')
  const report = await api.createReport(supplier)
  await phone.signIn(await api.createUser('monitor'))
  await phone.getReportCard(report).click()
  await phone.tapButton('Post update')
  await phone.selectChoice('In progress')
  await phone.pickFile('Document', file)
  await phone.tapButton('Save update')
  await expect(phone.getHeading('Post Update')).toBeHidden()

  const supplierPhone = await openDevice({ user: supplier })
  await supplierPhone.openReportLink(report)
  await expect(supplierPhone.getTimelineEntries().last()).toHaveText(/Open.*In progress.*火災報告\.xlsx/)
  const download = await supplierPhone.tapAndDownload(`Open ${file.name}`)

  expect(download.suggestedFilename()).toBe(file.name)
  expect(await readFile(await download.path())).toEqual(file.buffer)
})

test.describe('the image viewer', () => {
  const getPhoto = (phone: Device, name: string) => phone.page.getByRole('img', { name, exact: true })

  test.beforeEach(async ({ api, phone }) => {
    const supplier = await api.createUser('supplier')
    const attachmentPaths = await api.uploadFiles(supplier, [firePhoto, smokePhoto])
    const report = await api.createReport(supplier, { attachmentPaths })
    await phone.signIn(supplier)
    await phone.getReportCard(report).click()
    await phone.tapButton(`Open ${firePhoto.name}`)
    await expect(getPhoto(phone, firePhoto.name)).toBeInViewport({ ratio: 0.99 })
  })

  test('keeps the photo that a swipe selected through a rotation', async ({ phone }) => {
    await dragFingers(phone.page, [{ fromX: 360, toX: 30 }])
    await expect(phone.getText('2 of 2')).toBeVisible()

    await phone.page.setViewportSize({ width: 844, height: 390 })

    await expect.poll(async () => (await getPhoto(phone, smokePhoto.name).boundingBox())?.height).toBe(390)
    await expect(getPhoto(phone, smokePhoto.name)).toBeInViewport({ ratio: 0.99 })
  })

  test('zooms in on a pinch', async ({ phone }) => {
    await dragFingers(phone.page, [
      { fromX: 160, toX: 40 },
      { fromX: 230, toX: 350 },
    ])

    await expect.poll(async () => (await getPhoto(phone, firePhoto.name).boundingBox())?.width).toBeGreaterThan(600)
  })
})
