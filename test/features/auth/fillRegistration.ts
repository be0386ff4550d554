import { PASSWORD } from '../../support/factories'
import type { Fixture } from '../../support/fixture'
import { fillFields, pressButton, renderApp } from '../../support/renderApp'

/** Launches the app and fills the required fields of Register. */
export async function fillRegistration(fixture: Fixture) {
  await renderApp(fixture)
  await pressButton('Register')
  await fillFields({ 'Full name': 'Ken Sato', Email: 'ken@example.com', Password: PASSWORD, 'Company name': 'Sato' })
}
