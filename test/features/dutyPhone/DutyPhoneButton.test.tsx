import { screen } from '@testing-library/react-native'

import { respondFromProxy } from '../../support/api/interceptors'
import { createFixture, type Fixture } from '../../support/fixture'
import { pressButton, queryButton, renderApp, restartApp, runAndRender, signIn } from '../../support/renderApp'

const CALL_LABEL = 'Call the monitoring team'

let fixture: Fixture

beforeEach(async () => {
  fixture = createFixture()
  fixture.api.database.dutyPhoneNumber = '+44 20 7946 0000'
  await renderApp(fixture)
})

it('dials from Sign-in', async () => {
  await pressButton(CALL_LABEL)

  expect(fixture.device.links.openUrl).toHaveBeenCalledWith('tel:+442079460000')
})

it('shows the number on a device without a dialer', async () => {
  fixture.device.links.openUrl.mockRejectedValueOnce(new Error('No app handles the URL'))

  await pressButton(CALL_LABEL)

  expect(screen.getByText(/Dial \+44 20 7946 0000/)).toBeOnTheScreen()
})

it('is offered with "Awaiting approval"', async () => {
  fixture.user.status = 'pending'

  await signIn(fixture.user)

  expect(screen.getByText(/Awaiting approval/)).toBeOnTheScreen()
  expect(queryButton(CALL_LABEL)).toBeOnTheScreen()
})

it('is offered on New Report once the device is offline', async () => {
  await signIn(fixture.user)
  await pressButton('New report')
  expect(queryButton(CALL_LABEL)).not.toBeOnTheScreen()

  await runAndRender(() => fixture.device.connectivity.setIsOnline(false))

  expect(queryButton(CALL_LABEL)).toBeOnTheScreen()
})

it('is offered after an offline restart', async () => {
  fixture.device.connectivity.isOnline = false

  await restartApp(fixture)

  expect(queryButton(CALL_LABEL)).toBeOnTheScreen()
})

it.each(['<html>Wi-Fi</html>', '{"captive":true}'])('keeps the number when a proxy answers %s', async (text) => {
  fixture.api.interceptNext('GET /config', respondFromProxy(200, text), respondFromProxy(200, text))

  await restartApp(fixture)

  expect(queryButton(CALL_LABEL)).toBeOnTheScreen()
})

it("uses the server's number when the stored one is unreadable", async () => {
  fixture.device.localStore.getItem.mockRejectedValue(new Error('Database is locked'))

  await restartApp(fixture)

  expect(queryButton(CALL_LABEL)).toBeOnTheScreen()
})

it('is hidden once the server has no number', async () => {
  fixture.api.database.dutyPhoneNumber = null

  await restartApp(fixture)

  expect(queryButton(CALL_LABEL)).not.toBeOnTheScreen()
})
