import { screen } from '@testing-library/react-native'

import { addReport, createFixture, createSignedInFixture, type Fixture } from '../support/fixture'
import { openFirstReport, renderApp, runAndRender, signIn } from '../support/renderApp'

const openLink = ({ device }: Fixture, url: string) => runAndRender(() => device.links.emit(url))

it('opens a linked report after Sign-in', async () => {
  const fixture = createFixture()
  await renderApp(fixture)
  await openLink(fixture, `flareline://reports/${addReport(fixture).id}`)

  await signIn(fixture.user)

  expect(screen.getByRole('heading', { name: 'INC-1001' })).toBeOnTheScreen()
})

it('opens a linked report while another one is open', async () => {
  const fixture = await createSignedInFixture()
  addReport(fixture)
  await openFirstReport(fixture)

  await openLink(fixture, `flareline://reports/${addReport(fixture).id}`)

  expect(screen.getByRole('heading', { name: 'INC-1002' })).toBeOnTheScreen()
})

it.each(['flareline://', 'flareline://reports/', 'flareline://users/1'])('ignores %s', async (url) => {
  const fixture = await createSignedInFixture()
  await renderApp(fixture)

  await openLink(fixture, url)

  expect(screen.getByRole('heading', { name: 'My Reports' })).toBeOnTheScreen()
})
