import { screen } from '@testing-library/react-native'

import type { Report } from '@/services/api/types'

import { loseResponse } from '../../../support/api/interceptors'
import { buildPickedFile } from '../../../support/factories'
import { addReport, createSignedInFixture, type Fixture } from '../../../support/fixture'
import { fillFields, openFirstReport, pressButton, pressControl } from '../../../support/renderApp'

const MESSAGE = 'Line 2 restarts on Monday'

let fixture: Fixture
let report: Report

beforeEach(async () => {
  fixture = await createSignedInFixture()
  fixture.device.filePicker.pickDocuments.mockResolvedValue([buildPickedFile()])
  report = addReport(fixture)
})

describe('on an open report', () => {
  beforeEach(async () => {
    await openFirstReport(fixture)
    await pressButton('Reply')
  })

  it('refuses a blank reply', async () => {
    await fillFields({ Message: '  ' })

    await pressButton('Send reply')

    expect(screen.getByText('Write a message, answer a question or add a file.')).toBeOnTheScreen()
  })

  it('stops asking for content once a question is answered', async () => {
    await pressButton('Send reply')

    await pressControl('radio', 'Stopped')

    expect(screen.queryByText(/^Write a message/)).not.toBeOnTheScreen()
  })

  it('sends the answer "No" without a message', async () => {
    await pressControl('radio', 'No')

    await pressButton('Send reply')

    expect(report.updates.at(-1)).toMatchObject({ kind: 'reply', hasInjuries: false, productionStatus: null })
  })

  it.each([
    ['0', 0],
    ['１４', 14],
  ])('sends "%s" days of stock as %d', async (text, expectedDays) => {
    await fillFields({ 'Days of stock': text })

    await pressButton('Send reply')

    expect(report.stockCoverDays).toBe(expectedDays)
  })

  it.each(['1.5', '1000'])('refuses "%s" days of stock', async (text) => {
    await fillFields({ 'Days of stock': text })

    await pressButton('Send reply')

    expect(screen.getByText('Enter a whole number of days, up to 999.')).toBeOnTheScreen()
  })

  it('saves one reply when it is repeated after a lost response', async () => {
    fixture.api.interceptNext('POST /reports/:id/replies', loseResponse)
    await fillFields({ Message: MESSAGE })

    await pressButton('Send reply')
    await pressButton('Send reply')

    expect(screen.getAllByText(MESSAGE)).toHaveLength(1)
  })

  describe('that is closed before the reply is sent', () => {
    beforeEach(async () => {
      await fillFields({ Message: MESSAGE })
      await pressButton('Document')
      report.status = 'closed'
      await pressButton('Send reply')
    })

    it('explains the conflict and keeps the text', () => {
      expect(screen.getByText('This report has been closed in the meantime.')).toBeOnTheScreen()
      expect(screen.getByLabelText('Message')).toHaveDisplayValue(MESSAGE)
    })

    it('hides the conflict after "Clear the rest"', async () => {
      await pressButton('Clear the rest')

      expect(screen.queryByText('This report has been closed in the meantime.')).not.toBeOnTheScreen()
    })

    it('sends the file alone after "Clear the rest"', async () => {
      await pressButton('Clear the rest')

      await pressButton('Send files')

      expect(report.updates.at(-1)).toMatchObject({ note: null, attachments: [{ fileName: 'plan.pdf' }] })
    })
  })
})

describe('on a closed report', () => {
  beforeEach(async () => {
    report.status = 'closed'
    await openFirstReport(fixture)
    await pressButton('Add files')
  })

  it('offers no message or questions', () => {
    expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen()
    expect(screen.queryByLabelText('Is anyone hurt?')).not.toBeOnTheScreen()
  })

  it('requires a file', async () => {
    await pressButton('Send files')

    expect(screen.getByText('Add a file to send.')).toBeOnTheScreen()
  })

  it('stops asking for a file once one is added', async () => {
    await pressButton('Send files')

    await pressButton('Document')

    expect(screen.queryByText('Add a file to send.')).not.toBeOnTheScreen()
  })

  it('adds a late file to the timeline', async () => {
    await pressButton('Document')

    await pressButton('Send files')

    expect(screen.getByText('Supplier reply')).toBeOnTheScreen()
    expect(screen.getByText('plan.pdf')).toBeOnTheScreen()
  })
})
