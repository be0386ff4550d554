import { screen } from '@testing-library/react-native'

import { PAGE_SIZE } from '@/services/api/pagination'

import { addReport, createSignedInFixture, type Fixture } from '../../../support/fixture'
import { enterSearchTerm, pressButton, pressControl, queryButton, renderApp } from '../../../support/renderApp'

let fixture: Fixture

beforeEach(async () => {
  fixture = await createSignedInFixture({ role: 'monitor' })
  // This name collides with the label of the chip that clears the filter.
  addReport(fixture, { companyName: 'All' })
  addReport(fixture, { companyName: 'Sato Springs', description: 'Water in the warehouse' })
  await renderApp(fixture)
})

function expectListParams(filterParams: object) {
  expect(fixture.api.getLastParams('GET /reports')).toEqual({ ...filterParams, limit: PAGE_SIZE, cursor: null })
}

it.each([
  [/^Open:/, { status: 'open' }],
  [/^In progress:/, { status: 'in_progress' }],
  [/^Closed today:/, { closedSince: '2027-01-08T00:00:00.000Z' }],
  [/^Total active:/, { isActive: true }],
])('opens from the Dashboard tile %s with %j', async (tileName, expectedParams) => {
  await pressButton(tileName)

  expectListParams(expectedParams)
})

it('reaches the unacknowledged injuries, oldest first, in two taps from the Dashboard', async () => {
  await pressButton('View')
  await pressControl('checkbox', 'Injuries')

  expectListParams({ isUnacknowledged: true, hasInjuries: true, order: 'oldest' })
})

describe('triage toggle', () => {
  beforeEach(() => pressControl('tab', 'Incidents'))

  it.each([
    ['Unacknowledged', { isUnacknowledged: true, order: 'oldest' }],
    ['Injuries', { hasInjuries: true }],
    ['Stopped', { productionStatus: 'stopped' }],
    ['Mine', { isAssignedToMe: true }],
  ])('"%s" requests %j', async (label, expectedParams) => {
    await pressControl('checkbox', label)

    expectListParams(expectedParams)
  })

  it('is removed by a second tap', async () => {
    await pressControl('checkbox', 'Unacknowledged')
    await pressControl('checkbox', 'Unacknowledged')

    expectListParams({})
  })
})

describe('search', () => {
  beforeEach(() => pressControl('tab', 'Incidents'))

  it('lists only the matches of the trimmed term', async () => {
    await enterSearchTerm('Search incidents', ' warehouse ')

    expect(queryButton(/INC-/)).toHaveTextContent(/INC-1002/)
  })

  it('is reset by "Clear filters" when nothing matches', async () => {
    await enterSearchTerm('Search incidents', 'earthquake')

    await pressButton('Clear filters')

    expect(screen.getByLabelText('Search incidents')).toHaveDisplayValue('')
    expect(screen.getAllByRole('button', { name: /INC-/ })).toHaveLength(2)
  })
})

describe('with a status, a type and a searched supplier chosen', () => {
  beforeEach(async () => {
    await pressControl('tab', 'Incidents')
    await pressControl('radio', 'Open')
    await pressButton('Filters')
    await pressControl('radio', 'Flood')
    await enterSearchTerm('Search suppliers', 'Sato')
    await pressControl('radio', 'Sato Springs')
  })

  it('combines the filters', () => {
    expectListParams({ status: 'open', type: 'flood', supplier: 'Sato Springs' })
  })

  it('removes one filter with its chip', async () => {
    await pressButton('Show incidents')

    await pressButton('Remove filter Flood')

    expectListParams({ status: 'open', supplier: 'Sato Springs' })
  })

  it('removes every filter with "Clear all"', async () => {
    await pressButton('Clear all')
    await pressButton('Show incidents')

    expect(queryButton(/^Remove filter/)).not.toBeOnTheScreen()
    expect(screen.getByRole('radio', { name: 'All' })).toBeChecked()
  })
})
