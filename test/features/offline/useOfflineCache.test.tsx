import { screen } from '@testing-library/react-native'

import { stallRequest } from '../../support/api/interceptors'
import { addReport, createSignedInFixture, type Fixture } from '../../support/fixture'
import {
  advanceTime,
  pressButton,
  pressControl,
  queryButton,
  renderApp,
  restartApp,
  runAndRender,
} from '../../support/renderApp'

let fixture: Fixture

beforeEach(async () => {
  fixture = await createSignedInFixture({ role: 'monitor' })
  addReport(fixture)
  await renderApp(fixture)
  await pressControl('tab', 'Incidents')
  await pressButton(/INC-1001/)
})

describe('after a restart without a network', () => {
  beforeEach(async () => {
    await runAndRender(() => fixture.device.connectivity.setIsOnline(false))
    await advanceTime(120_000)
    await restartApp(fixture)
  })

  it('shows the counts', () => {
    expect(screen.getByLabelText('Total active: 1')).toBeOnTheScreen()
  })

  it('shows an "Offline" banner with the time of the last refresh', () => {
    expect(screen.getByText(/Offline/)).toBeOnTheScreen()
    expect(screen.getByText(/Last updated: Today, 10:00/)).toBeOnTheScreen()
  })

  it('shows the Incident List', async () => {
    await pressControl('tab', 'Incidents')

    expect(queryButton(/INC-1001/)).toBeOnTheScreen()
  })

  it('shows a report that was opened before', async () => {
    await pressButton(/INC-1001/)

    expect(screen.getByText('Report filed')).toBeOnTheScreen()
  })

  it('refreshes on reconnect', async () => {
    addReport(fixture)

    await runAndRender(() => fixture.device.connectivity.setIsOnline(true))

    expect(screen.getByLabelText('Total active: 2')).toBeOnTheScreen()
  })
})

it('shows cached content, not marked "Live", while the first request is pending', async () => {
  fixture.api.interceptNext('GET /reports', stallRequest)

  await restartApp(fixture)

  expect(queryButton(/INC-1001/)).toBeOnTheScreen()
  expect(screen.queryByText('Live')).not.toBeOnTheScreen()
})

it("shows the server's data when the cache fails", async () => {
  fixture.device.cacheDatabase.getItem.mockRejectedValue(new Error('Database is corrupt'))
  fixture.device.cacheDatabase.setItem.mockRejectedValue(new Error('Disk is full'))

  await restartApp(fixture)

  expect(queryButton(/INC-1001/)).toBeOnTheScreen()
})
