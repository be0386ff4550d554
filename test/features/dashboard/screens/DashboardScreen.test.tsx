import { screen } from '@testing-library/react-native'

import { failWithServerError } from '../../../support/api/interceptors'
import { describeQueryStates } from '../../../support/describeQueryStates'
import { buildAssignment } from '../../../support/factories'
import { addReport, changeAppState, createSignedInFixture, type Fixture } from '../../../support/fixture'
import { advanceTime, renderApp, runAndRender } from '../../../support/renderApp'

let fixture: Fixture

beforeEach(async () => {
  fixture = await createSignedInFixture({ role: 'monitor' })
})

describeQueryStates({
  getFixture: () => fixture,
  openScreen: renderApp,
  routeName: 'GET /dashboard/counts',
  errorTitle: 'Couldn’t load incidents',
  loadedText: 'No incidents reported',
})

it.each(['Open: 2', 'In progress: 1', 'Closed today: 0', 'Total active: 3'])('shows the tile "%s"', async (label) => {
  for (const status of ['open', 'open', 'in_progress'] as const) addReport(fixture, { status })

  await renderApp(fixture)

  expect(screen.getByLabelText(label)).toBeOnTheScreen()
})

it.each([
  ['Asia/Bangkok', '2027-01-08T23:59:50+07:00'],
  ['America/Detroit', '2027-03-14T23:59:50-04:00'],
])('resets "Closed today" at midnight in %s', async (timeZone, now) => {
  setTimeZone(timeZone)
  jest.setSystemTime(new Date(now))
  addReport(fixture, { status: 'closed', closedAt: now })
  await renderApp(fixture)
  expect(screen.getByLabelText('Closed today: 1')).toBeOnTheScreen()

  await advanceTime(15_000)

  expect(screen.getByLabelText('Closed today: 0')).toBeOnTheScreen()
})

describe('unacknowledged banner', () => {
  it('shows the count, the overdue count and the oldest wait', async () => {
    addReport(fixture, { createdAt: '2027-01-08T09:47:30Z' })
    addReport(fixture)

    await renderApp(fixture)

    expect(screen.getByText('2 reports not acknowledged. 1 overdue. Oldest 12 min.')).toBeOnTheScreen()
  })

  it('is hidden when every report is acknowledged', async () => {
    addReport(fixture, buildAssignment(fixture.user))

    await renderApp(fixture)

    expect(screen.queryByText(/not acknowledged/)).not.toBeOnTheScreen()
  })
})

describe('polling', () => {
  beforeEach(async () => {
    await renderApp(fixture)
    addReport(fixture)
  })

  it('shows a new report after 15 seconds', async () => {
    await advanceTime(14_000)
    expect(screen.queryByText(/INC-1001/)).not.toBeOnTheScreen()

    await advanceTime(1000)

    expect(screen.getByText(/INC-1001/)).toBeOnTheScreen()
  })

  it('marks the data as stale after a failure', async () => {
    fixture.api.interceptNext('GET /reports', failWithServerError)

    await advanceTime(15_000)

    expect(screen.getByText(/Couldn’t refresh/)).toBeOnTheScreen()
    expect(screen.queryByText('Live')).not.toBeOnTheScreen()
  })

  it('continues after a failure', async () => {
    fixture.api.interceptNext('GET /reports', failWithServerError)

    await advanceTime(30_000)

    expect(screen.getByText(/INC-1001/)).toBeOnTheScreen()
  })

  it('pauses in the background', async () => {
    await runAndRender(() => changeAppState('background'))

    await advanceTime(60_000)

    expect(fixture.api.countRequests('GET /reports')).toBe(1)
  })

  it('refreshes at once on foreground', async () => {
    await runAndRender(() => changeAppState('active'))

    expect(screen.getByText(/INC-1001/)).toBeOnTheScreen()
  })
})
