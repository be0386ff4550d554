import { fireEvent, screen } from '@testing-library/react-native'

import { buildAttachment, NOW } from '../../../support/factories'
import { addReport, createSignedInFixture, failNextDownload, type Fixture } from '../../../support/fixture'
import { advanceTime, openFirstReport, pressButton } from '../../../support/renderApp'

const PDF_FILE = { uri: 'file:///store/exports/INC-1001.pdf', fileName: 'INC-1001.pdf', mimeType: 'application/pdf' }

let fixture: Fixture

beforeEach(async () => {
  fixture = await createSignedInFixture({ role: 'monitor' })
  addReport(fixture, { status: 'closed', closedAt: NOW, attachments: [buildAttachment({ kind: 'image' })] })
  await openFirstReport(fixture)
})

it.each([
  ['Open', () => fixture.device.fileViewer.openFile, PDF_FILE],
  ['Share', () => fixture.device.fileViewer.shareFile, PDF_FILE],
  ['Print', () => fixture.device.printer.printPdf, PDF_FILE.uri],
])('passes the named file to the system on "%s"', async (buttonName, getService, expectedArgument) => {
  await pressButton('Generate PDF')

  await pressButton(buttonName)

  expect(getService()).toHaveBeenCalledWith(expectedArgument)
})

it('creates one PDF after a double tap', async () => {
  const button = screen.getByRole('button', { name: 'Generate PDF' })

  await fireEvent.press(button)
  await fireEvent.press(button)
  await advanceTime(1000)

  expect(fixture.device.printer.createPdf).toHaveBeenCalledTimes(1)
})

describe('when a photo fails to load', () => {
  beforeEach(async () => {
    failNextDownload(fixture)
    await pressButton('Generate PDF')
  })

  it('shows an error instead of an incomplete document', () => {
    expect(screen.getByText(/A photo couldn’t be loaded/)).toBeOnTheScreen()
    expect(fixture.device.printer.createPdf).not.toHaveBeenCalled()
  })

  it('embeds the photo after "Try again"', async () => {
    await pressButton('Try again')

    expect(fixture.device.printer.createPdf).toHaveBeenCalledWith(expect.stringContaining('<img src="data:image/jpeg'))
  })
})
