import { screen } from '@testing-library/react-native'

import { fillNewReport } from './features/reports/fillNewReport'
import { delayResponse, failConnection } from './support/api/interceptors'
import { createSignedInFixture, type Fixture } from './support/fixture'
import { advanceTime, fillFields, pressButton, restartApp } from './support/renderApp'

let fixture: Fixture

beforeEach(async () => {
  fixture = await createSignedInFixture()
  await fillNewReport(fixture)
})

describe('after it is unmounted in a running process', () => {
  it('does not retry a queued report', async () => {
    fixture.api.interceptNext('POST /reports', failConnection, failConnection)
    await pressButton('Submit')
    await pressButton('Send when back online')

    await screen.unmount()
    await advanceTime(60_000)

    expect(fixture.api.countRequests('POST /reports')).toBe(2)
  })

  it('does not overwrite the drafts of the next mount', async () => {
    fixture.api.interceptNext('POST /reports', delayResponse(10_000))
    await pressButton('Submit')
    await restartApp(fixture)
    await pressButton('New report')
    await fillFields({ Description: 'The fire has spread to the paint shop.' })

    await advanceTime(10_000)

    expect(fixture.device.localStore.items.get(`v1.drafts.${fixture.user.id}`)).toContain('The fire has spread')
  })
})
