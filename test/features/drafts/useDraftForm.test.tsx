import { screen } from '@testing-library/react-native'

import { delayResponse } from '../../support/api/interceptors'
import { buildNotification } from '../../support/factories'
import { addReport, createSignedInFixture, type Fixture } from '../../support/fixture'
import {
  advanceTime,
  fillFields,
  openFirstReport,
  pressButton,
  queryButton,
  restartApp,
  runAndRender,
} from '../../support/renderApp'

const RESPONSE_DELAY_MS = 5000

let fixture: Fixture
let reportId: string

beforeEach(async () => {
  fixture = await createSignedInFixture({ role: 'monitor' })
  reportId = addReport(fixture).id
  await openFirstReport(fixture)
  await pressButton('Post update')
  await fillFields({ Note: 'The fire brigade is on site' })
})

function openReportNotification(notifiedReportId: string) {
  return runAndRender(() => fixture.device.pushGateway.triggerOpen(buildNotification({ reportId: notifiedReportId })))
}

describe('an update that is confirmed after a notification has opened another report', () => {
  beforeEach(async () => {
    fixture.api.interceptNext('POST /reports/:id/updates', delayResponse(RESPONSE_DELAY_MS))
    await pressButton('Save update')

    await openReportNotification(addReport(fixture).id)
    await advanceTime(RESPONSE_DELAY_MS)
  })

  it('leaves that report open', () => {
    expect(screen.getByRole('heading', { name: 'INC-1002' })).toBeOnTheScreen()
  })

  it('closes its form when the user goes back', async () => {
    await pressButton('Back')

    expect(screen.getByRole('heading', { name: 'INC-1001' })).toBeOnTheScreen()
  })
})

describe('a form over which a notification has opened its own report', () => {
  beforeEach(() => openReportNotification(reportId))

  it('keeps its text', async () => {
    await pressButton('Back')

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('The fire brigade is on site')
  })

  it('shows the changes that a second form made to its draft', async () => {
    await pressButton('Continue')
    await fillFields({ Note: 'The fire is out' })
    await pressButton('Close')

    await pressButton('Back')

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('The fire is out')
  })

  it('closes once its draft has been discarded', async () => {
    await pressButton('Discard')
    await pressButton('Discard draft')

    await pressButton('Back')

    expect(queryButton('Post update')).toBeOnTheScreen()
  })
})

it('does not offer the update to an author who has become a supplier', async () => {
  fixture.user.role = 'supplier'

  await restartApp(fixture)

  expect(queryButton('New report')).toBeOnTheScreen()
  expect(queryButton('Continue')).not.toBeOnTheScreen()
})
