import { screen } from '@testing-library/react-native'

import { failWithError } from '../../../support/api/interceptors'
import { addUser, createSignedInFixture, type Fixture } from '../../../support/fixture'
import {
  confirmStaffAccess,
  enterSearchTerm,
  fillFields,
  pressButton,
  pressControl,
  queryButton,
  renderApp,
} from '../../../support/renderApp'

let fixture: Fixture

beforeEach(async () => {
  fixture = await createSignedInFixture({ role: 'admin', fullName: 'Dana Brooks' })
  addUser(fixture, { fullName: 'Ken Sato' })
  addUser(fixture, { fullName: 'Ana Kovac', status: 'disabled' })
  await renderApp(fixture)
  await pressControl('tab', 'Users')
})

async function changeRoleToMonitor(userName: RegExp) {
  await pressButton(userName)
  await pressButton(/Role/)
  await pressControl('radio', 'Monitor')
  await pressButton('Save role')
  await confirmStaffAccess()
}

it('combines the search, role and status filters', async () => {
  await enterSearchTerm('Search users', 'Ana')
  await pressControl('radio', 'Supplier')
  await pressButton('Filters')
  await pressControl('radio', 'Disabled')

  expect(fixture.api.getLastParams('GET /users')).toMatchObject({ q: 'Ana', role: 'supplier', status: 'disabled' })
})

it('shows a changed role', async () => {
  await changeRoleToMonitor(/Ken Sato/)
  await pressButton('Back')

  expect(queryButton(/Ken Sato/)).toHaveTextContent(/Monitor/)
})

it('shows a changed company', async () => {
  await pressButton(/Ken Sato/)
  await pressButton(/Company/)
  await fillFields({ 'Company name': 'Sato Springs' })
  await pressButton('Save company')
  await pressButton('Back')

  expect(queryButton(/Ken Sato/)).toHaveTextContent(/Sato Springs/)
})

it.each([
  ['Disable account', 'Yes, disable', /Ken Sato/, /Disabled/],
  ['Re-enable account', 'Yes, re-enable', /Ana Kovac/, /Active/],
])('shows the new status after "%s"', async (action, confirmation, userName, expectedStatus) => {
  await pressButton(userName)
  await pressButton(action)
  await pressButton(confirmation)
  await pressButton('Back')

  expect(queryButton(userName)).toHaveTextContent(expectedStatus)
})

it('explains why the last administrator cannot be demoted', async () => {
  fixture.api.interceptNext('PATCH /users/:id', failWithError(409, 'last_admin'))

  await changeRoleToMonitor(/Dana Brooks/)

  expect(screen.getByText(/needs one active administrator/)).toBeOnTheScreen()
})

it("switches to a monitor's tabs when administrators demote themselves", async () => {
  await changeRoleToMonitor(/Dana Brooks/)

  expect(screen.getByRole('tab', { name: 'Dashboard' })).toBeSelected()
  expect(screen.queryByRole('tab', { name: 'Users' })).not.toBeOnTheScreen()
})
