import { screen } from '@testing-library/react-native'

import { Button } from '@/components/ui/Button'
import { Field } from '@/components/ui/Field'
import { ReportHeading } from '@/features/reports/components/ReportHeading'
import { PAGE_SIZE } from '@/services/api/pagination'

import { addReport, createSignedInFixture } from './support/fixture'
import { fillFields, pressButton, renderApp, runAndRender } from './support/renderApp'

/** The real module, with the calls to one of its components recorded. */
function mockRenderSpy(modulePath: string, componentName: string) {
  const actualModule = jest.requireActual(modulePath)
  return { ...actualModule, [componentName]: jest.fn(actualModule[componentName]) }
}

jest.mock('@/components/ui/Button', () => mockRenderSpy('@/components/ui/Button', 'Button'))
jest.mock('@/components/ui/Field', () => mockRenderSpy('@/components/ui/Field', 'Field'))
jest.mock('@/features/reports/components/ReportHeading', () =>
  mockRenderSpy('@/features/reports/components/ReportHeading', 'ReportHeading'),
)

it('renders only the changed row of a 1,000-row list after a live event', async () => {
  const fixture = await createSignedInFixture()
  for (let index = 0; index < 1000; index += 1) addReport(fixture)
  const changedReport = fixture.api.database.reports[1]!
  await renderApp(fixture)
  while (screen.queryByRole('button', { name: 'Load more' })) await pressButton('Load more')
  expect(fixture.api.countRequests('GET /reports')).toBeGreaterThanOrEqual(1000 / PAGE_SIZE)
  jest.mocked(ReportHeading).mockClear()

  changedReport.status = 'in_progress'
  const [connection] = fixture.device.liveUpdates.connections
  await runAndRender(() => connection!.onReportChanged({ reportId: changedReport.id }))

  expect(jest.mocked(ReportHeading).mock.calls.map(([{ report }]) => report.id)).toEqual([changedReport.id])
})

it('renders only the edited field while the user types', async () => {
  await renderApp(await createSignedInFixture())
  await pressButton('New report')
  await fillFields({ Description: 'Smoke' })
  jest.clearAllMocks()

  await fillFields({ Description: 'Smoke in' })

  const renderCalls = [...jest.mocked(Field).mock.calls, ...jest.mocked(Button).mock.calls]
  expect(new Set(renderCalls.map(([{ label }]) => label))).toEqual(new Set(['Description']))
})
