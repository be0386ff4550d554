import { screen } from '@testing-library/react-native'

import { failConnection } from '../../../support/api/interceptors'
import { createSignedInFixture, type Fixture } from '../../../support/fixture'
import { fillFields, openProfile, pressButton, queryButton } from '../../../support/renderApp'

let fixture: Fixture

beforeEach(async () => {
  fixture = await createSignedInFixture({ phoneNumber: '+66 2 555 0100' })
  await openProfile(fixture)
  await pressButton('Edit your details')
})

async function saveDetails(textsByLabel: Record<string, string>) {
  await fillFields(textsByLabel)
  await pressButton('Save details')
}

it.each([
  ['Full name', 'Malee Wong'],
  ['Phone number', '+66 2 555 0199'],
])('shows the saved %s on Profile', async (label, text) => {
  await saveDetails({ [label]: text })

  expect(screen.getByText(text)).toBeOnTheScreen()
})

it('removes the phone number', async () => {
  await saveDetails({ 'Phone number': '' })

  expect(queryButton(/Phone/)).toHaveTextContent(/Add/)
})

it('keeps the input after a failed save', async () => {
  fixture.api.interceptNext('PATCH /me', failConnection)

  await saveDetails({ 'Full name': 'Malee Wong' })

  expect(screen.getByText(/Can’t reach the server/)).toBeOnTheScreen()
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Malee Wong')
})
