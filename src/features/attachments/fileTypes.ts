import type { Appearance } from '@/components/ui/Pill'
import type { AttachmentKind } from '@/services/api/types'
import type { ImageFormat } from '@/services/device/imageResizer'

export const PDF_MIME_TYPE = 'application/pdf'
const XLS_MIME_TYPE = 'application/vnd.ms-excel'
export const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet'

export const DOCUMENT_MIME_TYPES = [PDF_MIME_TYPE, XLS_MIME_TYPE, XLSX_MIME_TYPE]

/** The first extension of each type is the preferred one. */
export const EXTENSIONS_BY_MIME_TYPE: Record<string, string[]> = {
  'image/jpeg': ['.jpg', '.jpeg'],
  'image/png': ['.png'],
  [PDF_MIME_TYPE]: ['.pdf'],
  [XLS_MIME_TYPE]: ['.xls'],
  [XLSX_MIME_TYPE]: ['.xlsx'],
}

export const KIND_APPEARANCES: Record<AttachmentKind, Appearance> = {
  image: { label: 'Photo', icon: 'image-outline', tone: 'neutral' },
  pdf: { label: 'PDF', icon: 'document-text', tone: 'error' },
  spreadsheet: { label: 'Excel', icon: 'grid', tone: 'success' },
}

/** A PNG stays a PNG, because JPEG would turn its transparent areas black. */
export function getImageFormat(mimeType: string | undefined): ImageFormat {
  return mimeType === 'image/png' ? 'png' : 'jpeg'
}
