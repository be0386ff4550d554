import { randomUUID } from 'expo-crypto'

import { ATTACHMENT_MAX_BYTES, IMAGE_MAX_EDGE } from '@/config/limits'
import { getImageFormat } from '@/features/attachments/fileTypes'
import { AppError } from '@/services/AppError'
import type { AppServices } from '@/services/AppServices'
import type { PickedFile } from '@/services/device/filePicker'
import type { AttachmentSource, DraftAttachment } from '@/storage/draft'

type NamedFile = PickedFile & { fileName: string }

/** Checks a picked file and moves it out of the cache directory, which the system may clear at any time. */
export async function importAttachment(
  services: AppServices,
  file: NamedFile,
  source: AttachmentSource,
): Promise<DraftAttachment> {
  const { sizeBytes = 0 } = file
  if (source !== 'camera' && sizeBytes > ATTACHMENT_MAX_BYTES) throw createSizeError(sizeBytes)

  const importFile = source === 'document' ? importDocument : importImage
  const attachment = await importFile(services, file).catch((error: unknown) => {
    throw new AppError({ code: 'file_unreadable', message: String(error) })
  })

  // The picker does not always know the size.
  if (attachment.sizeBytes > ATTACHMENT_MAX_BYTES) {
    await services.draftFileStore.deleteFile(attachment.localPath)
    throw createSizeError(attachment.sizeBytes)
  }
  return attachment
}

function createSizeError(sizeBytes: number): AppError {
  return new AppError({ code: 'file_too_large', message: `sizeBytes=${sizeBytes} exceeds ${ATTACHMENT_MAX_BYTES}` })
}

async function importImage({ imageResizer, draftFileStore }: AppServices, file: NamedFile): Promise<DraftAttachment> {
  const format = getImageFormat(file.mimeType)
  const localPath = `${randomUUID()}.${format}`
  const resizedUri = await imageResizer.resizeImage(file.uri, { maxEdge: IMAGE_MAX_EDGE, format })
  const { sizeBytes } = await draftFileStore.importFile(resizedUri, localPath)
  const fileName = file.fileName.replace(/\.(heic|heif|webp|gif|avif)$/i, '.jpg')
  return { localPath, fileName, mimeType: `image/${format}`, sizeBytes, kind: 'image', uploadedPath: null }
}

async function importDocument({ draftFileStore }: AppServices, file: NamedFile): Promise<DraftAttachment> {
  const { fileName, mimeType = 'application/octet-stream' } = file
  const localPath = randomUUID()
  const { sizeBytes } = await draftFileStore.importFile(file.uri, localPath)
  // This only selects the icon. The server decides the real type from the content.
  const kind = /\.xlsx?$/i.test(fileName) ? 'spreadsheet' : 'pdf'
  return { localPath, fileName, mimeType, sizeBytes, kind, uploadedPath: null }
}
