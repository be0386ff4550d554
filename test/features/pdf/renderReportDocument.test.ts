import { renderReportDocument } from '@/features/pdf/renderReportDocument'

import { buildAttachment, buildReport, buildUpdate, NOW } from '../../support/factories'

const OPTIONS = {
  photoSources: new Map([['photo', 'data:,']]),
  generatedAt: new Date(NOW),
  timeZone: 'America/Detroit',
}

beforeEach(() => setTimeZone(OPTIONS.timeZone))

it("escapes users' text in every field", () => {
  const text = '<script>'
  const attachments = [
    buildAttachment({ fileName: text }),
    buildAttachment({ fileName: text, kind: 'image', path: 'photo' }),
  ]
  const updates = [buildUpdate({ authorName: text, action: text, note: text, affectedParts: text })]
  const report = buildReport({
    companyName: text,
    supplierName: text,
    location: text,
    description: text,
    assigneeName: text,
    affectedParts: text,
    attachments,
    updates,
  })

  const markup = renderReportDocument(report, OPTIONS)

  expect(markup).not.toContain(text)
  expect(markup.match(/&#60;script&#62;/g)).toHaveLength(12)
})

it('names the generation time and the time zone', () => {
  expect(renderReportDocument(buildReport(), OPTIONS)).toContain(
    'Generated 8 Jan 2027, 05:00 (UTC-05:00). Time zone: America/Detroit.',
  )
})

it('gives a daylight-saving time its own offset', () => {
  const report = buildReport({ occurredAt: '2026-11-01T05:30:00Z' })

  expect(renderReportDocument(report, OPTIONS)).toContain('1 Nov 2026, 01:30 (UTC-04:00)')
})

describe('impact', () => {
  const report = buildReport({
    productionStatus: 'reduced',
    expectedRecoveryDate: '2027-02-01',
    updates: [buildUpdate({ productionStatus: 'stopped' }), buildUpdate({ productionStatus: 'reduced' })],
  })

  it.each([
    ['Anyone hurt', 'Unknown'],
    ['Production', 'Reduced'],
    ['Expected recovery', '1 Feb 2027'],
  ])('has the current value "%s: %s"', (label, expectedValue) => {
    expect(renderReportDocument(report, OPTIONS)).toMatch(new RegExp(`${label}</th>\\s*<td>${expectedValue}<`))
  })

  it('has each change in the action log', () => {
    expect(renderReportDocument(report, OPTIONS)).toMatch(/Action log.*Production: <b>Stopped.*Production: <b>Reduced/s)
  })
})
