import { fireEvent, screen } from '@testing-library/react-native'
import { Linking } from 'react-native'

import { failWithError } from '../../../support/api/interceptors'
import { createSignedInFixture, type Fixture } from '../../../support/fixture'
import { advanceTime, openProfile, pressButton, queryButton } from '../../../support/renderApp'

let fixture: Fixture

const getSwitch = () => screen.getByRole('switch', { name: 'Notifications' })

async function setSwitch(isOn: boolean) {
  await fireEvent(getSwitch(), 'valueChange', isOn)
  await advanceTime(100)
}

beforeEach(async () => {
  fixture = await createSignedInFixture()
})

it('stays off after a restart', async () => {
  await openProfile(fixture)
  await setSwitch(false)

  await screen.unmount()
  await openProfile(fixture)

  expect(getSwitch()).not.toBeChecked()
  expect(fixture.api.database.usersByPushToken.size).toBe(0)
})

it('registers the device when turned back on', async () => {
  await openProfile(fixture)
  await setSwitch(false)

  await setSwitch(true)

  expect(getSwitch()).toBeChecked()
  expect(fixture.api.database.usersByPushToken.size).toBe(1)
})

it('stays on when the choice to turn it off cannot be saved', async () => {
  await openProfile(fixture)
  fixture.device.localStore.setItem.mockRejectedValue(new Error('Disk is full'))

  await setSwitch(false)

  expect(getSwitch()).toBeChecked()
})

it('warns when the platform gives no token', async () => {
  jest.spyOn(fixture.device.pushGateway, 'registerDevice').mockRejectedValue(new Error('No credentials'))

  await openProfile(fixture)

  expect(screen.getByText(/couldn’t register for notifications/)).toBeOnTheScreen()
})

describe('with permission denied', () => {
  beforeEach(async () => {
    fixture.device.pushGateway.permission = 'denied'
    await openProfile(fixture)
  })

  it('shows notifications as off', () => {
    expect(getSwitch()).not.toBeChecked()
    expect(queryButton(/Send a test/)).not.toBeOnTheScreen()
  })

  it('links to the device settings', async () => {
    await pressButton(/settings/i)

    expect(Linking.openSettings).toHaveBeenCalledTimes(1)
  })
})

describe('test notification', () => {
  beforeEach(() => openProfile(fixture))

  it('is requested from the server', async () => {
    await pressButton(/Send a test/)

    expect(fixture.api.countRequests('POST /me/test-notification')).toBe(1)
  })

  it('explains that the server cannot push', async () => {
    fixture.api.interceptNext('POST /me/test-notification', failWithError(409, 'push_unavailable'))

    await pressButton(/Send a test/)

    expect(screen.getByText(/alerts reach you by email/)).toBeOnTheScreen()
  })
})
