import { screen } from '@testing-library/react-native'

import type { Report } from '@/services/api/types'

import { loseResponse, respondFromProxy } from '../../../support/api/interceptors'
import { addReport, createSignedInFixture, type Fixture } from '../../../support/fixture'
import { fillFields, pressButton, pressControl, renderApp } from '../../../support/renderApp'

const NOTE = 'The fire brigade is on site'

let fixture: Fixture
let report: Report

beforeEach(async () => {
  fixture = await createSignedInFixture({ role: 'monitor' })
  report = addReport(fixture)
  await renderApp(fixture)
  await pressButton(/INC-1001/)
  await pressButton('Post update')
})

it('shows the saved update in the timeline', async () => {
  await pressControl('radio', 'Closed')

  await pressButton('Save update')

  expect(screen.getByText('Report closed')).toBeOnTheScreen()
})

it('requires a note when the status does not change', async () => {
  await pressButton('Save update')

  expect(screen.getByText('Write a note, or choose a new status.')).toBeOnTheScreen()
})

it.each([
  ['a lost response', loseResponse],
  ["a proxy's 204", respondFromProxy(204, '')],
])('saves one update when it is repeated after %s', async (_name, interceptor) => {
  fixture.api.interceptNext('POST /reports/:id/updates', interceptor)
  await fillFields({ Note: NOTE })

  await pressButton('Save update')
  await pressButton('Save update')

  expect(screen.getAllByText(NOTE)).toHaveLength(1)
})

describe('when someone else changed the status first', () => {
  beforeEach(async () => {
    await pressControl('radio', 'In progress')
    await fillFields({ Note: NOTE })
    report.status = 'in_progress'
    await pressButton('Save update')
  })

  it('explains the conflict and keeps the text', () => {
    expect(screen.getByText(/Someone else changed the status first/)).toBeOnTheScreen()
    expect(screen.getByLabelText('Note')).toHaveDisplayValue(NOTE)
  })

  it('shows the new status instead of offering it', () => {
    expect(screen.getByText('In progress')).toBeOnTheScreen()
    expect(screen.queryByRole('radio', { name: 'In progress' })).not.toBeOnTheScreen()
  })

  it('saves the text as a note on the next attempt', async () => {
    await pressButton('Save update')

    expect(report.updates.at(-1)).toMatchObject({ note: NOTE, toStatus: null })
  })

  it('keeps a newly chosen status when the form is reopened', async () => {
    await pressControl('radio', 'Closed')

    await pressButton('Close')
    await pressButton('Post update')

    expect(screen.getByRole('radio', { name: 'Closed' })).toBeChecked()
  })
})
