import { ATTACHMENT_MAX_BYTES } from '@/config/limits'
import { draftActions, selectAttachments } from '@/features/drafts/draftsSlice'

import { openDraft } from './openDraft'
import { buildPickedFile, buildReportDraft } from '../../support/factories'
import { flushPromises, startStore } from '../../support/startStore'

it.each([
  ['document', ATTACHMENT_MAX_BYTES, []],
  ['document', ATTACHMENT_MAX_BYTES + 1, ['file_too_large']],
  ['gallery', ATTACHMENT_MAX_BYTES + 1, ['file_too_large']],
  ['camera', ATTACHMENT_MAX_BYTES + 1, []],
] as const)('a %s file of %d bytes has the errors %j', async (source, sizeBytes, expectedCodes) => {
  const { pickFiles } = await openDraft()

  const rejectedFiles = await pickFiles(source, [buildPickedFile({ sizeBytes })])

  expect(rejectedFiles.map(({ errorCode }) => errorCode)).toEqual(expectedCodes)
})

it('refuses an oversized document whose size the picker does not know', async () => {
  const { device, pickFiles } = await openDraft()
  jest.spyOn(device.draftFileStore, 'importFile').mockResolvedValue({ uri: '', sizeBytes: ATTACHMENT_MAX_BYTES + 1 })

  const rejectedFiles = await pickFiles('document', [buildPickedFile({ sizeBytes: undefined })])

  expect(rejectedFiles).toMatchObject([{ errorCode: 'file_too_large' }])
})

it('refuses the eleventh file', async () => {
  const { pickFiles } = await openDraft()
  const files = Array.from({ length: 11 }, (_, index) => buildPickedFile({ fileName: `${index + 1}.pdf` }))

  expect(await pickFiles('document', files)).toEqual([{ fileName: '11.pdf', errorCode: 'too_many_files' }])
})

it('refuses only the image that cannot be decoded', async () => {
  const { device, pickFiles } = await openDraft()
  device.imageResizer.resizeImage.mockRejectedValueOnce(new Error('Could not decode the image'))
  const files = [buildPickedFile({ fileName: 'corrupt.jpg' }), buildPickedFile({ fileName: 'valid.jpg' })]

  expect(await pickFiles('gallery', files)).toEqual([{ fileName: 'corrupt.jpg', errorCode: 'file_unreadable' }])
})

it.each([
  ['camera', 'a81f.jpg', 'Photo 1.jpg'],
  ['gallery', 'фото.jpg', 'фото.jpg'],
  ['gallery', 'IMG_1.HEIC', 'IMG_1.jpg'],
] as const)('names the %s image %s as %s', async (source, fileName, expectedFileName) => {
  const { store, draft, pickFiles } = await openDraft()

  await pickFiles(source, [buildPickedFile({ fileName })])

  expect(selectAttachments(store.getState(), draft.id)).toMatchObject([{ fileName: expectedFileName }])
})

it('recovers the photo when Android kills the app while the camera is open', async () => {
  const fixture = await openDraft(buildReportDraft({ isEdited: false }))
  fixture.pickFiles('camera', new Promise(() => {}))
  await flushPromises()
  fixture.device.filePicker.getInterruptedImages.mockResolvedValueOnce([buildPickedFile()])

  const restartedStore = await startStore(fixture)

  expect(selectAttachments(restartedStore.getState(), fixture.draft.id)).toMatchObject([{ fileName: 'Photo 1.jpg' }])
})

it('adds a file although the draft cannot be saved', async () => {
  const { device, store, draft, pickFiles } = await openDraft()
  device.localStore.setItem.mockRejectedValue(new Error('Database is full'))

  await pickFiles('document', [buildPickedFile()])

  expect(selectAttachments(store.getState(), draft.id)).toHaveLength(1)
})

it('keeps no file for a draft that was dropped during the import', async () => {
  const { device, store, draft, pickFiles } = await openDraft(buildReportDraft({ isEdited: false }))
  const pendingPick = pickFiles('document', [buildPickedFile()])

  store.dispatch(draftActions.draftClosed({ draftId: draft.id }))
  await pendingPick

  expect(device.draftFileStore.paths.size).toBe(0)
})
