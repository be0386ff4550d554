import type { Role } from '@/services/api/types'

import storedDrafts from './storedDrafts.v1.json'
import { addReport, createSignedInFixture } from '../support/fixture'
import { pressButton, renderApp } from '../support/renderApp'

// Devices hold this JSON. If a test here fails, migrate the stored drafts instead of editing the file.
const [reportDraft, replyDraft, updateDraft] = storedDrafts

async function launchWithStoredDraft(role: Role, draft: unknown) {
  const fixture = await createSignedInFixture({ role })
  addReport(fixture, { id: replyDraft?.reportId })
  fixture.device.localStore.items.set(`v1.drafts.${fixture.user.id}`, JSON.stringify([draft]))
  fixture.device.draftFileStore.paths.add('photo.jpeg').add('document')
  await renderApp(fixture)
  return fixture.api.database
}

it('sends a queued report in format v1 with its files', async () => {
  const { reports } = await launchWithStoredDraft('supplier', reportDraft)

  expect(reports[0]).toMatchObject({
    ...reportDraft?.values,
    id: reportDraft?.recordId,
    attachments: [{ fileName: 'Photo 1.jpg' }],
    updates: [{ kind: 'filing' }, { attachments: [{ fileName: 'plan.pdf' }] }],
  })
})

it.each([
  { kind: 'reply', role: 'supplier', draft: replyDraft, submitLabel: 'Send reply' },
  { kind: 'staff update', role: 'monitor', draft: updateDraft, submitLabel: 'Save update' },
] as const)('opens and sends a $kind in format v1', async ({ role, draft, submitLabel }) => {
  const { reports } = await launchWithStoredDraft(role, draft)

  await pressButton(/INC-1001/)
  await pressButton('Continue')
  await pressButton(submitLabel)

  expect(reports[0]?.updates.at(-1)).toMatchObject({ id: draft?.recordId, note: draft?.values.note })
})
