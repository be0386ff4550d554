import { screen } from '@testing-library/react-native'

import { XLSX_MIME_TYPE } from '@/features/attachments/fileTypes'
import { createDownloadError } from '@/services/device/fileStore'

import { createSignedInFixture, type Fixture } from '../../../support/fixture'
import { pressButton, pressControl, renderApp } from '../../../support/renderApp'

let device: Fixture['device']

beforeEach(async () => {
  setTimeZone('Asia/Bangkok')
  const fixture = await createSignedInFixture({ role: 'monitor' })
  device = fixture.device
  await renderApp(fixture)
  await pressControl('tab', 'Incidents')
  await pressControl('checkbox', 'Injuries')
  await pressButton('Export')
})

it('states the row limit before the export', () => {
  expect(screen.getByText(/up to 10,000/)).toBeOnTheScreen()
})

it("requests the list's filters in the device's time zone", async () => {
  const downloadFile = jest.spyOn(device.downloadStore, 'downloadFile')

  await pressButton('Export to Excel')

  expect(downloadFile.mock.lastCall?.[0].url).toBe(
    'https://api.flareline.test/reports/export?hasInjuries=true&timeZone=Asia%2FBangkok',
  )
})

it('shares the workbook', async () => {
  await pressButton('Export to Excel')

  expect(device.fileViewer.shareFile.mock.calls).toMatchObject([
    [{ fileName: 'Incidents 2027-01-08.xlsx', mimeType: XLSX_MIME_TYPE }],
  ])
})

it.each([
  [422, /at most 10,000 incidents. Narrow the filters/],
  [503, /The server is unavailable/],
])('explains status %d and shares nothing', async (status, expectedMessage) => {
  jest.spyOn(device.downloadStore, 'downloadFile').mockRejectedValueOnce(createDownloadError(status, 'Refused'))

  await pressButton('Export to Excel')

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
  expect(device.fileViewer.shareFile).not.toHaveBeenCalled()
})
