import { screen } from '@testing-library/react-native'

import { failWithServerError } from '../../../support/api/interceptors'
import { createFixture, type Fixture } from '../../../support/fixture'
import { fillFields, pressButton } from '../../../support/renderApp'
import { fillRegistration } from '../fillRegistration'

let fixture: Fixture

beforeEach(async () => {
  fixture = createFixture({ email: 'taken@example.com' })
  await fillRegistration(fixture)
})

it('confirms the request', async () => {
  await pressButton('Request access')

  expect(screen.getByText(/email the decision to ken@example.com/)).toBeOnTheScreen()
})

it('sends the optional phone number', async () => {
  await fillFields({ 'Phone number': '+81 3 5550 0100' })

  await pressButton('Request access')

  expect(fixture.api.database.users.at(-1)?.phoneNumber).toBe('+81 3 5550 0100')
})

it.each([
  ['Full name', '  ', 'Enter your full name.'],
  ['Email', 'ken', 'Enter an email address, like name@company.com.'],
  ['Email', '健@example.com', 'Use an address with no accents or other scripts before the @.'],
  ['Email', 'taken@example.com', 'An account with this email already exists.'],
  ['Phone number', 'call me', 'Enter a phone number, like +44 20 7946 0000.'],
  ['Password', '🔥🔥🔥🔥', 'Use at least 8 characters.'],
])('refuses the %s "%s"', async (label, text, message) => {
  await fillFields({ [label]: text })

  await pressButton('Request access')

  expect(screen.getByText(message)).toBeOnTheScreen()
})

it('keeps the input after a server error', async () => {
  fixture.api.interceptNext('POST /auth/register', failWithServerError)

  await pressButton('Request access')

  expect(screen.getByText(/The server had a problem/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ken Sato')
})

describe('Back with unsaved input', () => {
  beforeEach(() => pressButton('Back'))

  it('keeps the input after "Cancel"', async () => {
    await pressButton('Cancel')

    expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Ken Sato')
  })

  it('leaves the form after "Leave"', async () => {
    await pressButton('Leave')

    expect(screen.queryByLabelText('Full name')).not.toBeOnTheScreen()
  })
})
