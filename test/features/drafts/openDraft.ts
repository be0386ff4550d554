import { draftActions } from '@/features/drafts/draftsSlice'
import { pickAttachments } from '@/features/drafts/pickAttachments'
import type { PickedFile } from '@/services/device/filePicker'
import type { AttachmentSource } from '@/storage/draft'

import { buildReportDraft } from '../../support/factories'
import { createSignedInFixture } from '../../support/fixture'
import { startStore } from '../../support/startStore'

const PICKER_NAMES = { camera: 'takePhoto', gallery: 'pickImages', document: 'pickDocuments' } as const

export type DraftFixture = Awaited<ReturnType<typeof openDraft>>

export async function openDraft(draft = buildReportDraft()) {
  const fixture = await createSignedInFixture()
  const store = await startStore(fixture)
  store.dispatch(draftActions.draftOpened(draft))

  function pickFiles(source: AttachmentSource, files: PickedFile[] | Promise<PickedFile[]>) {
    fixture.device.filePicker[PICKER_NAMES[source]].mockResolvedValueOnce(files)
    return store.dispatch(pickAttachments({ draftId: draft.id, source }))
  }

  return { ...fixture, store, draft, pickFiles }
}
