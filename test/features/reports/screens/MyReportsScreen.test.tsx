import { screen } from '@testing-library/react-native'

import { describeQueryStates } from '../../../support/describeQueryStates'
import { buildPickedFile, DESCRIPTION } from '../../../support/factories'
import { addReport, createSignedInFixture, type Fixture } from '../../../support/fixture'
import { fillFields, pressButton, renderApp, restartApp, runAndRender } from '../../../support/renderApp'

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

describe('an unsent draft', () => {
  beforeEach(async () => {
    fixture.device.filePicker.pickDocuments.mockResolvedValueOnce([buildPickedFile()])
    await renderApp(fixture)
    await pressButton('New report')
    await fillFields({ Description: DESCRIPTION })
    await pressButton('Document')
    await pressButton('Close')
  })

  it('is shown above the reports', () => {
    expect(screen.getByText('Unsent draft')).toBeOnTheScreen()
  })

  it('is discarded permanently, with its files', async () => {
    await pressButton('Discard')
    await pressButton('Discard draft')
    await restartApp(fixture)

    expect(screen.queryByText('Unsent draft')).not.toBeOnTheScreen()
    expect(fixture.device.draftFileStore.paths.size).toBe(0)
  })
})
