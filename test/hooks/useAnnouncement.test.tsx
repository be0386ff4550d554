import { AccessibilityInfo } from 'react-native'

import { attachDocument, fillNewReport } from '../features/reports/fillNewReport'
import { failConnection, failWithServerError } from '../support/api/interceptors'
import { addReport, createSignedInFixture, type Fixture } from '../support/fixture'
import { fillFields, openFirstReport, pressButton, renderApp, runAndRender } from '../support/renderApp'

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions)
const listAnnouncements = () => announce.mock.calls.map(([message]) => message)

let fixture: Fixture

beforeEach(async () => {
  fixture = await createSignedInFixture()
})

it('announces an invalid field', async () => {
  await fillNewReport(fixture)
  await fillFields({ Description: 'Smoke!' })

  await pressButton('Submit')

  expect(listAnnouncements()).toEqual(['Describe what happened in at least 10 characters.'])
})

it('announces a failed submission', async () => {
  await fillNewReport(fixture)
  fixture.api.interceptNext('POST /reports', failWithServerError)

  await pressButton('Submit')

  expect(listAnnouncements()).toEqual(['The server had a problem. Try again.'])
})

it('announces a failed upload with its file name', async () => {
  await fillNewReport(fixture)
  await attachDocument(fixture)
  fixture.api.interceptNext('POST /files', failConnection)

  await pressButton('Submit')

  expect(listAnnouncements()).toEqual([expect.stringMatching(/\.pdf: Connection lost$/)])
})

it('announces a failed load', async () => {
  fixture.api.interceptNext('GET /reports', failWithServerError)

  await renderApp(fixture)

  expect(listAnnouncements()).toEqual(['Couldn’t load your reports'])
})

it('announces a lost connection only for the focused screen', async () => {
  addReport(fixture)
  await openFirstReport(fixture)

  await runAndRender(() => fixture.device.connectivity.setIsOnline(false))

  expect(listAnnouncements()).toEqual(['Offline. Last updated: Today, 10:00'])
})
