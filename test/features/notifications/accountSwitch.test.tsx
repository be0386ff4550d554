import { screen } from '@testing-library/react-native'

import { stallRequest } from '../../support/api/interceptors'
import { buildNotification, DESCRIPTION, PUSH_TOKEN } from '../../support/factories'
import { addReport, addUser, createSignedInFixture, type Fixture } from '../../support/fixture'
import {
  advanceTime,
  fillFields,
  openProfile,
  pressButton,
  queryButton,
  renderApp,
  runAndRender,
  signIn,
} from '../../support/renderApp'

let fixture: Fixture

const receivePush = () =>
  runAndRender(() => fixture.device.pushGateway.triggerReceive(buildNotification({ recipientId: fixture.user.id })))

// The first user signs out with a cached report, a draft and a push.
beforeEach(async () => {
  fixture = await createSignedInFixture()
  addReport(fixture)
  await renderApp(fixture)
  await pressButton('New report')
  await fillFields({ Description: DESCRIPTION })
  await advanceTime(1000)
  await screen.unmount()
  await openProfile(fixture)
  await receivePush()
  await pressButton('Sign out')
  await pressButton('Yes, sign out')
})

it('clears the notification tray at sign-out', () => {
  expect(fixture.device.pushGateway.sentPayloads).toEqual([])
})

it('leaves foreground pushes without a recipient at sign-out', () => {
  expect(fixture.device.pushGateway.recipientId).toBeNull()
})

describe('the next user', () => {
  it('is registered with the platform', async () => {
    await signIn(addUser(fixture))

    expect(fixture.device.pushGateway.isRegistered).toBe(true)
  })

  it('is the recipient of foreground pushes', async () => {
    const nextUser = addUser(fixture)

    await signIn(nextUser)

    expect(fixture.device.pushGateway.recipientId).toBe(nextUser.id)
  })

  it('owns the push token', async () => {
    const nextUser = addUser(fixture)

    await signIn(nextUser)

    expect(fixture.api.database.usersByPushToken.get(PUSH_TOKEN)).toBe(nextUser)
  })

  it('sees no earlier push, even one that arrived after the sign-out', async () => {
    await receivePush()

    await signIn(addUser(fixture))

    expect(fixture.device.pushGateway.sentPayloads).toEqual([])
    expect(queryButton(/^Notification:/)).not.toBeOnTheScreen()
  })

  it('sees no cached report', async () => {
    fixture.api.interceptNext('GET /reports', stallRequest)

    await signIn(addUser(fixture))

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
    expect(queryButton(/INC-1001/)).not.toBeOnTheScreen()
  })

  it('starts with an empty draft', async () => {
    await signIn(addUser(fixture))

    await pressButton('New report')

    expect(screen.getByLabelText('Description')).toHaveDisplayValue('')
  })
})
