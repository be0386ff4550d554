import { downloadAttachment } from '@/features/attachments/downloadAttachment'
import { createDownloadError } from '@/services/device/fileStore'

import { buildAttachment } from '../../support/factories'
import { createSignedInFixture } from '../../support/fixture'
import { startStore } from '../../support/startStore'

const attachment = buildAttachment()

async function setUpDownload() {
  const fixture = await createSignedInFixture()
  return { store: await startStore(fixture), downloadFile: jest.spyOn(fixture.device.downloadStore, 'downloadFile') }
}

it('reuses a downloaded copy', async () => {
  const { store, downloadFile } = await setUpDownload()

  await store.dispatch(downloadAttachment({ attachment }))
  await store.dispatch(downloadAttachment({ attachment }))

  expect(downloadFile).toHaveBeenCalledTimes(1)
})

it('retries with a renewed token after a 401', async () => {
  const { store, downloadFile } = await setUpDownload()
  downloadFile.mockRejectedValueOnce(createDownloadError(401, 'The token has expired'))

  await store.dispatch(downloadAttachment({ attachment }))

  expect(new Set(downloadFile.mock.calls.map(([{ headers }]) => headers.Authorization)).size).toBe(2)
})
