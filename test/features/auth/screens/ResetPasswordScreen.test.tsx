import { screen } from '@testing-library/react-native'

import { failWithError } from '../../../support/api/interceptors'
import { EMAIL_CODE } from '../../../support/factories'
import { createFixture, type Fixture } from '../../../support/fixture'
import { fillFields, pressButton, renderApp } from '../../../support/renderApp'

let fixture: Fixture

beforeEach(async () => {
  fixture = createFixture()
  await renderApp(fixture)
  await fillFields({ Email: fixture.user.email, Password: 'wrong password' })
  await pressButton('Sign in')
  await pressButton('Forgot password?')
  await pressButton('Email me a code')
  await fillFields({ Code: EMAIL_CODE, 'New password': 'a new passphrase' })
})

it.each([
  ['Code', ' ', /Enter the code from the email/],
  ['Code', '00000000', /This code is wrong or has expired/],
  ['New password', 'short', /Use at least 8 characters/],
])('does not reset with the %s "%s"', async (label, text, expectedError) => {
  await fillFields({ [label]: text })

  await pressButton('Set new password')

  expect(screen.getByText(expectedError)).toBeOnTheScreen()
})

it('replaces the earlier sign-in error with a notice when the account is still pending', async () => {
  fixture.user.status = 'pending'

  await pressButton('Set new password')

  expect(screen.getByText('Your password has been changed.')).toBeOnTheScreen()
})

it('requests another code with "Send again"', async () => {
  await pressButton('Send again')

  expect(fixture.api.countRequests('POST /auth/password-reset')).toBe(2)
  expect(screen.getByText('A new code is on its way.')).toBeOnTheScreen()
})

it('announces no new code when "Send again" is rate limited', async () => {
  fixture.api.interceptNext('POST /auth/password-reset', failWithError(429, 'rate_limited'))

  await pressButton('Send again')

  expect(screen.getByText(/Too many attempts/)).toBeOnTheScreen()
  expect(screen.queryByText('A new code is on its way.')).not.toBeOnTheScreen()
})
