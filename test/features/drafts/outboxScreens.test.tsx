import { screen } from '@testing-library/react-native'

import { failConnection, failWithError, loseResponse, stallRequest } from '../../support/api/interceptors'
import { DESCRIPTION } from '../../support/factories'
import { createSignedInFixture, type Fixture } from '../../support/fixture'
import {
  advanceTime,
  fillFields,
  pressButton,
  pressControl,
  queryButton,
  restartApp,
  runAndRender,
} from '../../support/renderApp'
import { attachDocument, fillNewReport } from '../reports/fillNewReport'

const DEFER_LABEL = 'Send report now, files follow'
const QUEUE_LABEL = 'Send when back online'
const CALL_LABEL = 'Call the monitoring team'

let fixture: Fixture

const setIsOnline = (isOnline: boolean) => runAndRender(() => fixture.device.connectivity.setIsOnline(isOnline))

beforeEach(async () => {
  fixture = await createSignedInFixture()
  fixture.api.database.dutyPhoneNumber = '+44 20 7946 0000'
  await fillNewReport(fixture)
  await attachDocument(fixture)
})

describe('"files follow"', () => {
  it('is offered only after three seconds of uploading', async () => {
    fixture.api.interceptNext('POST /files', stallRequest)
    await pressButton('Submit')

    await advanceTime(2500)
    expect(queryButton(DEFER_LABEL)).not.toBeOnTheScreen()
    await advanceTime(500)
    expect(queryButton(DEFER_LABEL)).toBeOnTheScreen()
  })

  it('leads from a failed upload to the filed report', async () => {
    fixture.api.interceptNext('POST /files', failConnection, stallRequest)
    await pressButton('Submit')

    await pressButton(DEFER_LABEL)

    expect(screen.getByText('Report filed')).toBeOnTheScreen()
    expect(screen.getByText('Files to follow')).toBeOnTheScreen()
  })

  it('keeps the deferred file visible on Edit', async () => {
    fixture.api.interceptNext('POST /files', failConnection)
    fixture.api.interceptNext('POST /reports', failConnection)
    await pressButton('Submit')
    await pressButton(DEFER_LABEL)

    await pressButton('Edit')

    expect(screen.getByText('2 KB · Follows the report')).toBeOnTheScreen()
  })
})

describe('a plain Submit', () => {
  it('does not offer the outbox before it has failed', () => {
    expect(queryButton(QUEUE_LABEL)).not.toBeOnTheScreen()
  })

  it.each([QUEUE_LABEL, CALL_LABEL])('offers "%s" once it has failed', async (label) => {
    fixture.api.interceptNext('POST /reports', failConnection)

    await pressButton('Submit')

    expect(queryButton(label)).toBeOnTheScreen()
  })

  describe('that the list has despite a lost response', () => {
    beforeEach(async () => {
      fixture.api.interceptNext('POST /reports', loseResponse)
      await pressButton('Submit')
      await restartApp(fixture)
    })

    it('is shown as received', () => {
      expect(screen.getByText('Report received')).toBeOnTheScreen()
    })

    it('is not reopened by the + button', async () => {
      await pressButton('New report')

      expect(screen.getByLabelText('Description')).toHaveDisplayValue('')
    })
  })
})

it('says that queued changes were not sent when an earlier version had arrived', async () => {
  fixture.api.interceptNext('POST /reports', loseResponse)
  await pressButton('Submit')
  await fillFields({ Description: 'Two people are trapped' })

  await pressButton(QUEUE_LABEL)
  await restartApp(fixture)

  expect(screen.getByText(/Your latest changes were not/)).toBeOnTheScreen()
})

it('does not queue an invalid report', async () => {
  await setIsOnline(false)
  await fillFields({ Description: 'Smoke!' })

  await pressButton(QUEUE_LABEL)

  expect(screen.getByText(/at least 10 characters/)).toBeOnTheScreen()
})

describe('a queued report', () => {
  beforeEach(async () => {
    await setIsOnline(false)
    await pressButton(QUEUE_LABEL)
  })

  it('is listed as not sent', () => {
    expect(screen.getByText('Not sent yet')).toBeOnTheScreen()
    expect(screen.getByText(/only while the app is open/)).toBeOnTheScreen()
  })

  it('offers the duty phone', () => {
    expect(queryButton(CALL_LABEL)).toBeOnTheScreen()
  })

  it.each([
    ['its confirmation arrives', []],
    ['every confirmation is lost', Array(5).fill(loseResponse)],
  ])('is listed as filed when %s', async (_name, interceptors) => {
    fixture.api.interceptNext('POST /reports', ...interceptors)

    await setIsOnline(true)

    expect(queryButton(/INC-1001/)).toBeOnTheScreen()
    expect(screen.queryByText('Not sent yet')).not.toBeOnTheScreen()
  })

  it('is not sent while it is being edited', async () => {
    await pressButton('Edit')
    await setIsOnline(true)

    expect(screen.getByLabelText('Description')).toHaveDisplayValue(DESCRIPTION)
    expect(fixture.api.database.reports).toEqual([])
  })

  it('says that it no longer sends by itself after Edit and Close', async () => {
    await pressButton('Edit')
    await pressButton('Close')

    expect(screen.getByText(/won’t send by itself/)).toBeOnTheScreen()
  })

  it('is not sent after it is discarded', async () => {
    await pressButton('Discard')
    await pressButton('Discard draft')
    await setIsOnline(true)

    expect(screen.queryByText('Not sent yet')).not.toBeOnTheScreen()
    expect(fixture.api.database.reports).toEqual([])
  })

  it('hides the invitation to file a first report', () => {
    expect(screen.queryByText(/No reports yet/)).not.toBeOnTheScreen()
  })

  it('is not reopened by the + button', async () => {
    await pressButton('New report')

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('')
  })

  it('can go ahead of its slow uploads', async () => {
    fixture.api.interceptNext('POST /files', stallRequest)
    await setIsOnline(true)
    await advanceTime(3000)

    await pressButton(DEFER_LABEL)

    expect(fixture.api.database.reports).toMatchObject([{ attachments: [] }])
  })

  it('adds a warning to sign-out', async () => {
    await pressControl('tab', 'Profile')
    await pressButton('Sign out')

    expect(screen.getByText('Sign out without sending?')).toBeOnTheScreen()
  })

  it('waits for confirmation after a day', async () => {
    jest.setSystemTime(Date.now() + 25 * 60 * 60_000)
    await restartApp(fixture)
    await setIsOnline(true)
    expect(fixture.api.database.reports).toEqual([])

    await pressButton('Send now')

    expect(fixture.api.database.reports).toHaveLength(1)
  })

  describe('that the server refuses', () => {
    const reason = /Some details weren’t accepted/

    beforeEach(async () => {
      fixture.api.interceptNext('POST /reports', failWithError(422, 'validation_error'))
      await setIsOnline(true)
    })

    it('shows the reason, also after a restart', async () => {
      await restartApp(fixture)

      expect(screen.getByText(reason)).toBeOnTheScreen()
    })

    it('becomes an ordinary draft once the + button has reopened it', async () => {
      await pressButton('New report')
      await pressButton('Close')

      expect(screen.getByText('Unsent draft')).toBeOnTheScreen()
      expect(screen.queryByText(reason)).not.toBeOnTheScreen()
    })
  })
})
