import { screen } from '@testing-library/react-native'

import type { Report } from '@/services/api/types'

import { describeQueryStates } from '../../../support/describeQueryStates'
import { buildAssignment, buildAttachment, buildUpdate, buildUser } from '../../../support/factories'
import { addReport, createSignedInFixture, type Fixture } from '../../../support/fixture'
import { advanceTime, openFirstReport, pressButton, pressControl } from '../../../support/renderApp'

let fixture: Fixture
let report: Report

beforeEach(async () => {
  fixture = await createSignedInFixture()
  report = addReport(fixture)
})

describeQueryStates({
  getFixture: () => fixture,
  openScreen: openFirstReport,
  routeName: 'GET /reports/:id',
  errorTitle: 'Couldn’t load this report',
  loadedText: 'Report filed',
})

it('shows photos and documents', async () => {
  report.attachments = [buildAttachment({ kind: 'image', fileName: 'фото.jpg' }), buildAttachment()]

  await openFirstReport(fixture)

  expect(screen.getByRole('button', { name: 'Open фото.jpg' })).toBeOnTheScreen()
  expect(screen.getByText('plan.pdf')).toBeOnTheScreen()
})

it('appends a new update to the timeline by itself', async () => {
  await openFirstReport(fixture)
  report.updates.push(buildUpdate({ fromStatus: 'open', toStatus: 'closed' }))

  await advanceTime(15_000)

  expect(screen.getAllByText(/^Report (filed|closed)/).at(-1)).toHaveTextContent('Report closed')
})

it('tells the supplier who has the report and since when', async () => {
  Object.assign(report, buildAssignment(buildUser({ fullName: 'Dana Brooks' })))

  await openFirstReport(fixture)

  expect(screen.getByText('Assigned to Dana Brooks. Since today, 10:00.')).toBeOnTheScreen()
})

it('does not offer "Post update" to a supplier', async () => {
  await openFirstReport(fixture)

  expect(screen.queryByRole('button', { name: 'Post update' })).not.toBeOnTheScreen()
})

it.each([
  ['Asia/Bangkok', 'Today, 06:30'],
  ['America/Detroit', 'Yesterday, 18:30'],
])('shows a Bangkok report in %s as "%s"', async (timeZone, expectedText) => {
  setTimeZone(timeZone)
  report.occurredAt = '2027-01-08T06:30:00+07:00'

  await openFirstReport(fixture)

  expect(screen.getByText(expectedText)).toBeOnTheScreen()
})

describe('reopening a closed report', () => {
  async function openPostUpdate(role: 'admin' | 'monitor') {
    const staffFixture = await createSignedInFixture({ role })
    addReport(staffFixture, { status: 'closed' })
    await openFirstReport(staffFixture)
    await pressButton('Post update')
  }

  it('is recorded in the timeline for an administrator', async () => {
    await openPostUpdate('admin')

    await pressControl('radio', 'Reopen')
    await pressButton('Save update')

    expect(screen.getByText('Report reopened')).toBeOnTheScreen()
  })

  it('is not offered to a monitor', async () => {
    await openPostUpdate('monitor')

    expect(screen.queryByRole('radio', { name: 'Reopen' })).not.toBeOnTheScreen()
  })
})
