import { screen } from '@testing-library/react-native'

import type { Report } from '@/services/api/types'

import { describeQueryStates } from '../../../support/describeQueryStates'
import { buildAttachment, buildUpdate } from '../../../support/factories'
import { addReport, createSignedInFixture, type Fixture } from '../../../support/fixture'
import { advanceTime, pressButton, renderApp } from '../../../support/renderApp'

let fixture: Fixture
let report: Report

beforeEach(async () => {
  fixture = await createSignedInFixture()
  report = addReport(fixture)
})

async function openReport() {
  await renderApp(fixture)
  await pressButton(/INC-1001/)
}

describeQueryStates({
  getFixture: () => fixture,
  openScreen: openReport,
  routeName: 'GET /reports/:id',
  errorTitle: 'Couldn’t load this report',
  loadedText: 'Report filed',
})

it('shows photos and documents', async () => {
  report.attachments = [buildAttachment({ kind: 'image', fileName: 'фото.jpg' }), buildAttachment()]

  await openReport()

  expect(screen.getByRole('button', { name: 'Open фото.jpg' })).toBeOnTheScreen()
  expect(screen.getByText('plan.pdf')).toBeOnTheScreen()
})

it('appends a new update to the timeline by itself', async () => {
  await openReport()
  report.updates.push(buildUpdate({ fromStatus: 'open', toStatus: 'closed' }))

  await advanceTime(15_000)

  expect(screen.getAllByText(/^Report (filed|closed)/).at(-1)).toHaveTextContent('Report closed')
})

it('does not offer "Post update" to a supplier', async () => {
  await openReport()

  expect(screen.queryByRole('button', { name: 'Post update' })).not.toBeOnTheScreen()
})

it.each([
  ['Asia/Bangkok', 'Today, 06:30'],
  ['America/Detroit', 'Yesterday, 18:30'],
])('shows a Bangkok report in %s as "%s"', async (timeZone, expectedText) => {
  setTimeZone(timeZone)
  report.occurredAt = '2027-01-08T06:30:00+07:00'

  await openReport()

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})
