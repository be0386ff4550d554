import { screen } from '@testing-library/react-native'

import { describeQueryStates } from '../../../support/describeQueryStates'
import { addReport, createSignedInFixture, type Fixture } from '../../../support/fixture'
import { renderApp, runAndRender } from '../../../support/renderApp'

let fixture: Fixture

beforeEach(async () => {
  fixture = await createSignedInFixture()
})

describeQueryStates({
  getFixture: () => fixture,
  openScreen: renderApp,
  routeName: 'GET /reports',
  errorTitle: 'Couldn’t load your reports',
  loadedText: 'No reports yet — tap + to file one.',
})

it('shows the type, status and last update of a report', async () => {
  addReport(fixture, { type: 'flood', status: 'in_progress', updatedAt: '2027-01-08T09:55:00Z' })

  await renderApp(fixture)

  expect(screen.getByRole('button', { name: /INC-1001/ })).toHaveTextContent(/Flood.*In progress.*Updated 5 min ago/)
})

it('refreshes on a pull', async () => {
  await renderApp(fixture)
  addReport(fixture)
  const [list] = screen.container.queryAll(({ props }) => props.refreshControl !== undefined)

  await runAndRender(list?.props.refreshControl.props.onRefresh)

  expect(screen.getByText('INC-1001')).toBeOnTheScreen()
})

it('keeps the list under an "Offline" banner', async () => {
  addReport(fixture)
  await renderApp(fixture)

  await runAndRender(() => fixture.device.connectivity.setIsOnline(false))

  expect(screen.getByText(/Offline/)).toBeOnTheScreen()
  expect(screen.getByText('INC-1001')).toBeOnTheScreen()
})
