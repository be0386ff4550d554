import { screen } from '@testing-library/react-native'

import type { User } from '@/services/api/types'

import { failWithError } from '../../../support/api/interceptors'
import { describeQueryStates } from '../../../support/describeQueryStates'
import { addUser, createSignedInFixture, type Fixture } from '../../../support/fixture'
import { fillFields, pressButton, pressControl, renderApp } from '../../../support/renderApp'

let fixture: Fixture

beforeEach(async () => {
  fixture = await createSignedInFixture({ role: 'admin' })
})

async function openRequests() {
  await renderApp(fixture)
  await pressControl('tab', /^Requests/)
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
    applicant = addUser(fixture, { fullName: 'Ken Sato', status: 'pending', role: null })
    await openRequests()
  })

  async function approveAsMonitor() {
    await pressButton('Approve Ken Sato')
    await pressControl('radio', 'Monitor')
    await pressButton('Approve account')
  }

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
