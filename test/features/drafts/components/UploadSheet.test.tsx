import { screen } from '@testing-library/react-native'

import { failConnection } from '../../../support/api/interceptors'
import { createSignedInFixture } from '../../../support/fixture'
import { pressButton } from '../../../support/renderApp'
import { attachDocument, fillNewReport } from '../../reports/fillNewReport'

it('counts the failed uploads above the list, whose rows can be out of view', async () => {
  const fixture = await createSignedInFixture()
  await fillNewReport(fixture)
  await attachDocument(fixture)
  fixture.api.interceptNext('POST /files', failConnection)

  await pressButton('Submit')

  expect(screen.getByText('0 of 1 file uploaded. 1 failed. The team has not been alerted yet.')).toBeOnTheScreen()
})
