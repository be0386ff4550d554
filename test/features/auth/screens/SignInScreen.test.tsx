import { screen } from '@testing-library/react-native'

import { failConnection, failWithError, stallRequest } from '../../../support/api/interceptors'
import { PASSWORD } from '../../../support/factories'
import { createFixture, createSignedInFixture, type Fixture } from '../../../support/fixture'
import { fillFields, pressButton, renderApp, restartApp } from '../../../support/renderApp'

async function submitSignIn(fixture: Fixture, password = PASSWORD) {
  await renderApp(fixture)
  await fillFields({ Email: fixture.user.email, Password: password })
  await pressButton('Sign in')
}

it.each([
  ['supplier', 'My Reports'],
  ['monitor', 'Dashboard'],
  ['admin', 'Dashboard'],
] as const)('leads the %s role to %s', async (role, title) => {
  await submitSignIn(createFixture({ role }))

  expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen()
})

it.each([
  ['pending', /Awaiting approval/],
  ['rejected', /Access denied/],
  ['disabled', /Access denied/],
] as const)('tells a %s account %s', async (status, message) => {
  await submitSignIn(createFixture({ status }))

  expect(screen.getByText(message)).toBeOnTheScreen()
})

it.each([
  ['', 'Enter your password.'],
  ['wrong password', 'The email or password is incorrect.'],
])('refuses the password "%s"', async (password, message) => {
  await submitSignIn(createFixture(), password)

  expect(screen.getByText(message)).toBeOnTheScreen()
})

it('says when the server is unreachable', async () => {
  const fixture = createFixture()
  fixture.api.interceptNext('POST /auth/login', failConnection)

  await submitSignIn(fixture)

  expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen()
})

it('asks the user to wait after a rate limit', async () => {
  const fixture = createFixture()
  fixture.api.interceptNext('POST /auth/login', failWithError(429, 'rate_limited'))

  await submitSignIn(fixture)

  expect(screen.getByText(/Too many attempts. Try again later/)).toBeOnTheScreen()
})

it('marks the button busy while the request runs', async () => {
  const fixture = createFixture()
  fixture.api.interceptNext('POST /auth/login', stallRequest)

  await submitSignIn(fixture)

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeBusy()
})

it('is skipped after a restart', async () => {
  const fixture = createFixture()
  await submitSignIn(fixture)

  await restartApp(fixture)

  expect(screen.getByRole('heading', { name: 'My Reports' })).toBeOnTheScreen()
})

it('shows "Access denied" at launch after the account was disabled', async () => {
  const fixture = await createSignedInFixture()
  fixture.user.status = 'disabled'

  await renderApp(fixture)

  expect(screen.getByText(/Access denied/)).toBeOnTheScreen()
})

it('lets an applicant who is awaiting approval confirm their email', async () => {
  await submitSignIn(createFixture({ status: 'pending' }))

  await pressButton('Confirm my email')

  expect(screen.getByRole('heading', { name: 'Confirm Email' })).toBeOnTheScreen()
})
