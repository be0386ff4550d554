import { generateReportPdf } from '@/features/pdf/generateReportPdf'

import { buildAttachment, buildReport } from '../../support/factories'
import { createSignedInFixture } from '../../support/fixture'
import { startStore } from '../../support/startStore'

it.each([
  [200_000, 'png'],
  [200_001, 'jpeg'],
])('embeds a PNG whose data URI has %i characters as %s', async (length, expectedFormat) => {
  const fixture = await createSignedInFixture({ role: 'monitor' })
  fixture.device.imageResizer.createDataUri.mockImplementation(async (_uri, { format }) =>
    `data:image/${format};base64,`.padEnd(length, 'A'),
  )
  const attachments = [buildAttachment({ kind: 'image', mimeType: 'image/png', fileName: 'roof.png' })]
  const store = await startStore(fixture)

  const { html } = await store.dispatch(generateReportPdf(buildReport({ attachments })))

  expect(html.match(/data:image\/(png|jpeg)/g)).toEqual([`data:image/${expectedFormat}`])
})
