import { screen } from '@testing-library/react-native'

import { buildAttachment } from '../../../support/factories'
import { addReport, createSignedInFixture, failNextDownload, type Fixture } from '../../../support/fixture'
import {
  advanceTime,
  openFirstReport,
  pressButton,
  queryButton,
  setWindowSize,
  WINDOW_SIZES,
} from '../../../support/renderApp'

const FILE_NAME = '火災報告.xls'
const MIME_TYPE = 'application/vnd.ms-excel'
const EXPECTED_FILE = { uri: expect.stringMatching(/\/火災報告\.xls$/), fileName: FILE_NAME, mimeType: MIME_TYPE }
const DOWNLOAD_DURATION_MS = 10_000

let fixture: Fixture

beforeEach(async () => {
  fixture = await createSignedInFixture()
  addReport(fixture, {
    attachments: [buildAttachment({ kind: 'spreadsheet', fileName: FILE_NAME, mimeType: MIME_TYPE })],
  })
  addReport(fixture)
  await setWindowSize(WINDOW_SIZES.tabletLandscape)
  await openFirstReport(fixture)
})

const pressFile = () => pressButton(`Open ${FILE_NAME}`)

it('opens the viewer under the real name, without offering Share', async () => {
  await pressFile()

  expect(fixture.device.fileViewer.openFile).toHaveBeenCalledWith(EXPECTED_FILE)
  expect(queryButton('Share file')).not.toBeOnTheScreen()
})

it('offers Share when the device has no viewer', async () => {
  fixture.device.fileViewer.canOpenFile.mockResolvedValue(false)

  await pressFile()
  await pressButton('Share file')

  expect(fixture.device.fileViewer.shareFile).toHaveBeenCalledWith(EXPECTED_FILE)
})

it('explains a failed download', async () => {
  failNextDownload(fixture)

  await pressFile()

  expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen()
})

it('retries a failed download on the next tap', async () => {
  failNextDownload(fixture)

  await pressFile()
  await pressFile()

  expect(fixture.device.fileViewer.openFile).toHaveBeenCalledTimes(1)
})

describe('a slow download', () => {
  beforeEach(async () => {
    jest.spyOn(fixture.device.downloadStore, 'downloadFile').mockImplementationOnce(({ onProgress }, path) => {
      onProgress(1024)
      return new Promise((resolve) => setTimeout(resolve, DOWNLOAD_DURATION_MS, path))
    })
    await pressFile()
  })

  it('shows its progress', () => {
    expect(screen.getByText('50%')).toBeOnTheScreen()
  })

  it.each([
    ['another screen', 'New report'],
    ['another report in the split view', /INC-1002/],
  ])('opens no viewer over %s', async (_name, buttonName) => {
    await pressButton(buttonName)

    await advanceTime(DOWNLOAD_DURATION_MS)

    expect(fixture.device.fileViewer.openFile).not.toHaveBeenCalled()
  })
})
