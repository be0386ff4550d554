import { screen } from '@testing-library/react-native'

import { addReport, createSignedInFixture } from '../../support/fixture'
import { openFirstReport, pressButton } from '../../support/renderApp'

it('leads back to the first screen after a render error', async () => {
  // React logs each error that a boundary catches.
  jest.mocked(console.error).mockImplementation()
  const fixture = await createSignedInFixture({ role: 'monitor' })
  fixture.device.HtmlView.mockImplementation(() => {
    throw new Error('WebView is unavailable')
  })
  addReport(fixture, { status: 'closed' })
  await openFirstReport(fixture)
  await pressButton('Generate PDF')

  await pressButton('Back to start')

  expect(screen.getByRole('heading', { name: 'Dashboard' })).toBeOnTheScreen()
})
