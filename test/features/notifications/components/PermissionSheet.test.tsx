import { screen } from '@testing-library/react-native'

import { createFixture, type Fixture } from '../../../support/fixture'
import { pressButton, queryButton, renderApp, restartApp, signIn } from '../../../support/renderApp'

let fixture: Fixture

beforeEach(async () => {
  fixture = createFixture()
  fixture.device.pushGateway.permission = 'undetermined'
  await renderApp(fixture)
  await signIn(fixture.user)
})

it('gives a reason before the system dialog', () => {
  expect(screen.getByText(/when the monitoring team answers/)).toBeOnTheScreen()
  expect(fixture.device.pushGateway.permission).toBe('undetermined')
})

it.each([
  ['granted', 1],
  ['denied', 0],
  ['undetermined', 0],
] as const)('closes after the answer "%s" with %i registered devices', async (answer, expectedCount) => {
  fixture.device.pushGateway.permissionAnswer = answer

  await pressButton('Turn on')

  expect(queryButton('Turn on')).not.toBeOnTheScreen()
  expect(fixture.api.database.usersByPushToken.size).toBe(expectedCount)
})

it('does not ask again after "Not now"', async () => {
  await pressButton('Not now')

  await restartApp(fixture)

  expect(queryButton('Turn on')).not.toBeOnTheScreen()
})

it('closes when the choice cannot be saved', async () => {
  fixture.device.localStore.setItem.mockRejectedValue(new Error('Disk is full'))

  await pressButton('Not now')

  expect(queryButton('Turn on')).not.toBeOnTheScreen()
})
