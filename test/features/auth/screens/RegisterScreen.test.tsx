import { screen } from '@testing-library/react-native'

import { failWithServerError } from '../../../support/api/interceptors'
import { PASSWORD } from '../../../support/factories'
import { createFixture, type Fixture } from '../../../support/fixture'
import { fillFields, pressButton, renderApp } from '../../../support/renderApp'

let fixture: Fixture

beforeEach(async () => {
  fixture = createFixture({ email: 'taken@example.com' })
  await renderApp(fixture)
  await pressButton('Register')
  await fillFields({ 'Full name': 'Ken Sato', Email: 'ken@example.com', Password: PASSWORD, 'Company name': 'Sato' })
})

it('confirms the request', async () => {
  await pressButton('Request access')

  expect(screen.getByText(/You can sign in as ken@example.com/)).toBeOnTheScreen()
})

it.each([
  ['Full name', '  ', 'Enter your full name.'],
  ['Email', 'ken', 'Enter an email address, like name@company.com.'],
  ['Email', 'taken@example.com', 'An account with this email already exists.'],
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
