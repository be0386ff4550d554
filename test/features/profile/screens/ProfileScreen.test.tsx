import { screen } from '@testing-library/react-native'

import { createSignedInFixture } from '../../../support/fixture'
import { pressButton, pressControl, renderApp } from '../../../support/renderApp'

const DETAILS = { fullName: 'Ken Sato', email: 'ken@example.com', companyName: 'Sato Springs', supplierCode: 'S-17' }

beforeEach(async () => {
  await renderApp(await createSignedInFixture(DETAILS))
  await pressControl('tab', 'Profile')
})

it.each(Object.entries(DETAILS))("shows the user's %s", (_name, text) => {
  expect(screen.getByText(text)).toBeOnTheScreen()
})

it.each([
  ['Yes, sign out', 'Sign in'],
  ['Cancel', 'Sign out'],
])('after "%s" in the sign-out confirmation, offers "%s"', async (answer, expectedButton) => {
  await pressButton('Sign out')

  await pressButton(answer)

  expect(screen.getByRole('button', { name: expectedButton })).toBeOnTheScreen()
})
