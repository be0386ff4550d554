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
  const updates = [buildUpdate({ authorName: text, action: text, note: text })]
  const report = buildReport({
    companyName: text,
    supplierName: text,
    location: text,
    description: text,
    attachments,
    updates,
  })

  const markup = renderReportDocument(report, OPTIONS)

  expect(markup).not.toContain(text)
  expect(markup.match(/&#60;script&#62;/g)).toHaveLength(9)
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
