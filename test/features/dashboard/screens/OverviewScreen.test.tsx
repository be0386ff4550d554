import { screen } from '@testing-library/react-native'

import { describeQueryStates } from '../../../support/describeQueryStates'
import { createSignedInFixture, type Fixture } from '../../../support/fixture'
import { pressButton, pressControl, renderApp } from '../../../support/renderApp'

let fixture: Fixture

beforeEach(async () => {
  fixture = await createSignedInFixture({ role: 'monitor' })
  fixture.api.database.overview = {
    weeks: [
      { weekStart: '2026-12-28', fire: 1, flood: 4, stoppage: 0, safety: 0, other: 0 },
      { weekStart: '2027-01-04', fire: 0, flood: 3, stoppage: 0, safety: 0, other: 0 },
    ],
    medianSecondsToAcknowledge: 240,
    medianSecondsToClose: null,
  }
})

async function openOverview() {
  await renderApp(fixture)
  await pressButton('Overview')
}

describeQueryStates({
  getFixture: () => fixture,
  openScreen: openOverview,
  routeName: 'GET /dashboard/overview',
  errorTitle: 'Couldn’t load the overview',
  loadedText: 'Flood 7',
})

it.each([
  ['Median time to acknowledge', '4 min'],
  ['Median time to close', '–'],
])('shows "%s" as "%s"', async (label, expectedValue) => {
  await openOverview()

  expect(screen.getByText(label).parent).toHaveTextContent(expectedValue + label)
})

it('shows the counts of a selected week', async () => {
  await openOverview()

  await pressControl('checkbox', 'Week of 28 Dec: 5 incidents')

  expect(screen.getByText('Flood 4')).toBeOnTheScreen()
})

it("requests the weeks in the device's time zone", async () => {
  setTimeZone('America/Detroit')

  await openOverview()

  expect(fixture.api.getLastParams('GET /dashboard/overview')).toEqual({ timeZone: 'America/Detroit' })
})

it('shows an empty state when no week has an incident', async () => {
  fixture.api.database.overview.weeks = [
    { weekStart: '2027-01-04', fire: 0, flood: 0, stoppage: 0, safety: 0, other: 0 },
  ]

  await openOverview()

  expect(screen.getByRole('heading', { name: 'No incidents in the last 12 weeks' })).toBeOnTheScreen()
})
