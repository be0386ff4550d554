import { screen } from '@testing-library/react-native'

import { delayResponse } from '../../support/api/interceptors'
import { buildNotification } from '../../support/factories'
import { addReport, createSignedInFixture } from '../../support/fixture'
import { advanceTime, fillFields, openFirstReport, pressButton, runAndRender } from '../../support/renderApp'

const RESPONSE_DELAY_MS = 5000

describe('an update that is confirmed after a notification has opened another report', () => {
  beforeEach(async () => {
    const fixture = await createSignedInFixture({ role: 'monitor' })
    addReport(fixture)
    fixture.api.interceptNext('POST /reports/:id/updates', delayResponse(RESPONSE_DELAY_MS))
    await openFirstReport(fixture)
    await pressButton('Post update')
    await fillFields({ Note: 'The fire brigade is on site' })
    await pressButton('Save update')

    const notification = buildNotification({ reportId: addReport(fixture).id })
    await runAndRender(() => fixture.device.pushGateway.triggerOpen(notification))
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
