import { screen } from '@testing-library/react-native'

import { failConnection } from '../../../support/api/interceptors'
import { EMAIL_CODE } from '../../../support/factories'
import { createFixture, type Fixture } from '../../../support/fixture'
import { fillFields, pressButton } from '../../../support/renderApp'
import { fillRegistration } from '../fillRegistration'

let fixture: Fixture

beforeEach(async () => {
  fixture = createFixture()
  await fillRegistration(fixture)
  await pressButton('Request access')
})

async function submitCode(code: string) {
  await pressButton('Confirm my email')
  await fillFields({ Code: code })
  await pressButton('Confirm')
}

it('confirms the address with the emailed code', async () => {
  await submitCode(EMAIL_CODE)

  expect(fixture.api.database.users.at(-1)?.isEmailConfirmed).toBe(true)
  expect(screen.getByText(/Your address is confirmed/)).toBeOnTheScreen()
})

it('refuses a wrong code', async () => {
  await submitCode('00000000')

  expect(screen.getByText(/This code is wrong or has expired/)).toBeOnTheScreen()
})

it('does not ask for a code that could not be requested', async () => {
  fixture.api.interceptNext('POST /auth/email-confirmation', failConnection)

  await pressButton('Confirm my email')

  expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen()
  expect(screen.queryByLabelText('Code')).not.toBeOnTheScreen()
})
