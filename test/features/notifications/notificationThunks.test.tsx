import { screen } from '@testing-library/react-native'

import { buildNotification } from '../../support/factories'
import { addReport, createFixture, createSignedInFixture } from '../../support/fixture'
import { advanceTime, pressButton, renderApp, signIn } from '../../support/renderApp'

it.each([true, false])('opens the report once when a tap launches the app with isSignedIn=%s', async (isSignedIn) => {
  const fixture = isSignedIn ? await createSignedInFixture() : createFixture()
  fixture.device.pushGateway.triggerOpen(buildNotification({ reportId: addReport(fixture).id }))

  await renderApp(fixture)
  if (!isSignedIn) await signIn(fixture.user)
  await advanceTime(100)

  expect(screen.getByRole('heading', { name: 'INC-1001' })).toBeOnTheScreen()
  await pressButton('Back')
  expect(screen.getByRole('heading', { name: 'My Reports' })).toBeOnTheScreen()
})
