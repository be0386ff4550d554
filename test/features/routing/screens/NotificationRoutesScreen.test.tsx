import { screen } from '@testing-library/react-native'

import { failWithError } from '../../../support/api/interceptors'
import { describeQueryStates } from '../../../support/describeQueryStates'
import { addUser, createSignedInFixture, type Fixture } from '../../../support/fixture'
import { advanceTime, openProfile, pressButton, pressControl, queryButton } from '../../../support/renderApp'

let fixture: Fixture

async function openScreen() {
  await openProfile(fixture)
  await pressButton(/Notification routing/)
}

beforeEach(async () => {
  fixture = await createSignedInFixture({ role: 'admin' })
})

describeQueryStates({
  getFixture: () => fixture,
  openScreen,
  routeName: 'GET /notification-routes',
  errorTitle: 'Couldn’t load routes',
  loadedText: 'No extra routes',
})

it('is not offered to a monitor', async () => {
  await openProfile(await createSignedInFixture({ role: 'monitor' }))

  expect(queryButton(/Notification routing/)).not.toBeOnTheScreen()
})

describe('a new route', () => {
  beforeEach(async () => {
    addUser(fixture, { role: 'monitor', fullName: 'Dana Brooks' })
    await openScreen()
    await pressButton('Add route')
    await advanceTime(100)
  })

  it('targets the selected user', async () => {
    await pressControl('radio', 'Dana Brooks')

    await pressButton('Save route')

    expect(queryButton('Remove route to Dana Brooks')).toBeOnTheScreen()
  })

  it('targets the whole role after the role changes', async () => {
    await pressControl('radio', 'Registration')
    await pressControl('radio', 'Dana Brooks')
    await pressControl('radio', /^Admin/)

    await pressButton('Save route')

    expect(fixture.api.database.notificationRoutes).toMatchObject([
      { event: 'registration', targetRole: 'admin', targetUserId: null },
    ])
  })

  it('shows the server’s refusal', async () => {
    fixture.api.interceptNext('POST /notification-routes', failWithError(409, 'route_exists'))

    await pressButton('Save route')

    expect(screen.getByText('This route already exists.')).toBeOnTheScreen()
  })

  it('can be removed', async () => {
    await pressButton('Save route')

    await pressButton('Remove route to All monitors')
    await pressButton('Remove route')

    expect(screen.getByText('No extra routes')).toBeOnTheScreen()
  })
})
