import { screen } from '@testing-library/react-native'

import type { Report } from '@/services/api/types'

import { failWithServerError } from '../../../support/api/interceptors'
import { buildAssignment, buildUser } from '../../../support/factories'
import { addReport, createSignedInFixture, type Fixture } from '../../../support/fixture'
import { openFirstReport, pressButton, queryButton } from '../../../support/renderApp'

const COLLEAGUE_ASSIGNMENT = buildAssignment(buildUser({ role: 'monitor', fullName: 'Dana Brooks' }))

let fixture: Fixture
let report: Report

beforeEach(async () => {
  fixture = await createSignedInFixture({ role: 'monitor' })
  report = addReport(fixture)
})

describe('Acknowledge', () => {
  beforeEach(() => openFirstReport(fixture))

  it('assigns the report to the user', async () => {
    await pressButton('Acknowledge')

    expect(screen.getByText(/^Assigned to you/)).toBeOnTheScreen()
    expect(queryButton(/^(Acknowledge|Take over)$/)).not.toBeOnTheScreen()
  })

  it('names the colleague who acknowledged first', async () => {
    Object.assign(report, COLLEAGUE_ASSIGNMENT)

    await pressButton('Acknowledge')

    expect(screen.getByText('A colleague took this report just before you.')).toBeOnTheScreen()
    expect(screen.getByText(/^Assigned to Dana Brooks/)).toBeOnTheScreen()
  })

  it('shows a failure and stays available', async () => {
    fixture.api.interceptNext('POST /reports/:id/acknowledge', failWithServerError)

    await pressButton('Acknowledge')

    expect(screen.getByText(/The server had a problem/)).toBeOnTheScreen()
    expect(queryButton('Acknowledge')).toBeEnabled()
  })
})

describe('Take over', () => {
  beforeEach(() => {
    Object.assign(report, COLLEAGUE_ASSIGNMENT)
  })

  it('reassigns the report and shows in the timeline', async () => {
    await openFirstReport(fixture)

    await pressButton('Take over')

    expect(screen.getByText(/^Assigned to you/)).toBeOnTheScreen()
    expect(screen.getByText('Taken over')).toBeOnTheScreen()
  })

  it('is not offered on a closed report', async () => {
    report.status = 'closed'

    await openFirstReport(fixture)

    expect(queryButton('Take over')).not.toBeOnTheScreen()
  })
})
