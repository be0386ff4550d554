import { screen, userEvent } from '@testing-library/react-native'

import type { User } from '@/services/api/types'

import { failWithError } from '../../../support/api/interceptors'
import { describeQueryStates } from '../../../support/describeQueryStates'
import { addUser, createSignedInFixture, type Fixture } from '../../../support/fixture'
import { confirmStaffAccess, fillFields, pressButton, pressControl, renderApp } from '../../../support/renderApp'

const APPLICANT = { fullName: 'Ken Sato', status: 'pending', role: null } as const

let fixture: Fixture

beforeEach(async () => {
  fixture = await createSignedInFixture({ role: 'admin' })
})

async function openRequests() {
  await renderApp(fixture)
  await pressControl('tab', /^Requests/)
}

async function selectMonitorRole() {
  await pressButton('Approve Ken Sato')
  await pressControl('radio', 'Monitor')
}

describeQueryStates({
  getFixture: () => fixture,
  openScreen: openRequests,
  routeName: 'GET /users',
  errorTitle: 'Couldn’t load requests',
  loadedText: 'No requests waiting',
})

describe('a pending request', () => {
  let applicant: User

  beforeEach(async () => {
    applicant = addUser(fixture, APPLICANT)
    await openRequests()
  })

  async function approveAsMonitor() {
    await selectMonitorRole()
    await pressButton('Approve account')
    await confirmStaffAccess()
  }

  it('is approved as a supplier by default, without a confirmation', async () => {
    await pressButton('Approve Ken Sato')
    await pressButton('Approve account')

    expect(applicant).toMatchObject({ status: 'active', role: 'supplier' })
  })

  it('stops at the staff confirmation after a double tap', async () => {
    await selectMonitorRole()
    const button = screen.getByRole('button', { name: 'Approve account' })

    await userEvent.press(button)
    await userEvent.press(button)

    expect(screen.getByText('Give Ken Sato staff access?')).toBeOnTheScreen()
    expect(applicant.status).toBe('pending')
  })

  it('is approved with the chosen role', async () => {
    await approveAsMonitor()

    expect(applicant).toMatchObject({ status: 'active', role: 'monitor' })
  })

  it('leaves the list once approved', async () => {
    await approveAsMonitor()

    expect(screen.getByText('No requests waiting')).toBeOnTheScreen()
  })

  it('is rejected with a reason', async () => {
    await pressButton('Reject Ken Sato')
    await fillFields({ Reason: 'Unknown company' })
    await pressButton('Reject request')

    expect(applicant).toMatchObject({ status: 'rejected', rejectReason: 'Unknown company' })
  })

  it('shows that another administrator decided first', async () => {
    fixture.api.interceptNext('POST /users/:id/approve', failWithError(409, 'invalid_user_status'))

    await approveAsMonitor()

    expect(screen.getByText(/Another administrator has already changed/)).toBeOnTheScreen()
  })
})

describe.each([
  { isEmailConfirmed: true, label: 'Email confirmed', warningCount: 0 },
  { isEmailConfirmed: false, label: 'Email not confirmed', warningCount: 1 },
])('a request with isEmailConfirmed=$isEmailConfirmed', ({ isEmailConfirmed, label, warningCount }) => {
  beforeEach(async () => {
    addUser(fixture, { ...APPLICANT, isEmailConfirmed })
    await openRequests()
  })

  it(`shows "${label}"`, () => {
    expect(screen.getByText(label)).toBeOnTheScreen()
  })

  it(`has warningCount=${warningCount} in the staff confirmation`, async () => {
    await selectMonitorRole()
    await pressButton('Approve account')

    expect(screen.queryAllByText(/Anyone could have typed this address/)).toHaveLength(warningCount)
  })
})
