import { screen } from '@testing-library/react-native'

import { getPassword } from '../../../support/api/accountRoutes'
import { PASSWORD } from '../../../support/factories'
import { createSignedInFixture } from '../../../support/fixture'
import { fillFields, openProfile, pressButton } from '../../../support/renderApp'

const NEW_PASSWORD = ' a new passphrase '

async function changePassword(currentPassword: string, newPassword: string) {
  const fixture = await createSignedInFixture()
  await openProfile(fixture)
  await pressButton(/Change password/)
  await fillFields({ 'Current password': currentPassword, 'New password': newPassword })
  await pressButton('Save password')
  return fixture
}

it('saves the new password as typed', async () => {
  const { api, user } = await changePassword(PASSWORD, NEW_PASSWORD)

  expect(getPassword(api.database, user)).toBe(NEW_PASSWORD)
  expect(screen.getByText('Your password has been changed.')).toBeOnTheScreen()
})

it.each([
  ['wrong password', NEW_PASSWORD, 'This password is incorrect.'],
  [PASSWORD, 'short', 'Use at least 8 characters.'],
])('refuses a change from "%s" to "%s"', async (currentPassword, newPassword, message) => {
  await changePassword(currentPassword, newPassword)

  expect(screen.getByText(message)).toBeOnTheScreen()
})
