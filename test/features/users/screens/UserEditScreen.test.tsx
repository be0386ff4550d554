import { screen } from '@testing-library/react-native'

import type { User } from '@/services/api/types'

import { describeQueryStates } from '../../../support/describeQueryStates'
import { buildAuditEntry } from '../../../support/factories'
import { addUser, createSignedInFixture, type Fixture } from '../../../support/fixture'
import { pressButton, pressControl, renderApp } from '../../../support/renderApp'

let fixture: Fixture
let supplier: User

beforeEach(async () => {
  fixture = await createSignedInFixture({ role: 'admin' })
  supplier = addUser(fixture, { fullName: 'Ken Sato' })
})

async function openUserEdit() {
  await renderApp(fixture)
  await pressControl('tab', 'Users')
  await pressButton(/Ken Sato/)
}

describe('last active', () => {
  it.each([
    ['2026-11-03T14:20:00Z', '3 Nov 2026, 14:20'],
    [null, 'Never'],
  ])('shows %s as "%s"', async (lastActiveAt, expectedText) => {
    supplier.lastActiveAt = lastActiveAt

    await openUserEdit()

    expect(screen.getByText(expectedText)).toBeOnTheScreen()
  })
})

describe('history', () => {
  function setHistory(...entries: ReturnType<typeof buildAuditEntry>[]) {
    fixture.api.database.auditEntriesByUserId.set(supplier.id, entries)
  }

  describeQueryStates({
    getFixture: () => fixture,
    openScreen: openUserEdit,
    routeName: 'GET /users/:id/audit-entries',
    errorTitle: 'Couldn’t load the history',
    loadedText: 'No changes yet.',
  })

  it('shows who made a change and when', async () => {
    setHistory(buildAuditEntry({ actorName: 'Dana Brooks', createdAt: '2027-01-07T08:30:00Z' }))

    await openUserEdit()

    expect(screen.getByText(/Dana Brooks.*Yesterday, 08:30/)).toBeOnTheScreen()
  })

  it('loads the next page with "Show older"', async () => {
    const firstPage = Array.from({ length: 20 }, () => buildAuditEntry())
    setHistory(...firstPage, buildAuditEntry({ action: 'rejected', newValue: 'Unknown company' }))
    await openUserEdit()

    await pressButton('Show older')

    expect(screen.getByText('Unknown company')).toBeOnTheScreen()
  })

  it('refetches after a change', async () => {
    await openUserEdit()
    setHistory(buildAuditEntry({ action: 'status_changed', oldValue: 'active', newValue: 'disabled' }))

    await pressButton('Disable account')
    await pressButton('Yes, disable')

    expect(screen.getByText('Active → Disabled')).toBeOnTheScreen()
  })
})
