import { buildPickedFile, DESCRIPTION } from '../../support/factories'
import type { Fixture } from '../../support/fixture'
import { fillFields, pressButton, pressControl, renderApp } from '../../support/renderApp'

export async function fillNewReport(fixture: Fixture) {
  await renderApp(fixture)
  await pressButton('New report')
  await pressControl('radio', 'Fire')
  await fillFields({ Description: DESCRIPTION })
}

export async function attachDocument({ device }: Fixture, file = buildPickedFile()) {
  device.filePicker.pickDocuments.mockResolvedValueOnce([file])
  await pressButton('Document')
}
