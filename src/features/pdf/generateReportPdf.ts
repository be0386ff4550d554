import { downloadAttachment } from '@/features/attachments/downloadAttachment'
import { getImageFormat, PDF_MIME_TYPE } from '@/features/attachments/fileTypes'
import type { Attachment, Report } from '@/services/api/types'
import { AppError } from '@/services/AppError'
import type { LocalFile } from '@/services/device/fileViewer'
import { getServerTime } from '@/store/clockSlice'
import type { AppThunk } from '@/store/createStore'
import { getTimeZone } from '@/utils/time'

import { PHOTO_MAX_EDGE } from './documentStyle'
import { renderReportDocument, type PhotoSources } from './renderReportDocument'

const PHOTO_SOURCE_MAX_LENGTH = 200_000

/** Android's WebView cannot show a PDF, so the preview shows the HTML from which `file` was printed. */
export type ReportPdf = { html: string; file: LocalFile }

export function generateReportPdf(report: Report): AppThunk<Promise<ReportPdf>> {
  return async (dispatch, _getState, { services }) => {
    const images = [report, ...report.updates]
      .flatMap(({ attachments }) => attachments)
      .filter(({ kind }) => kind === 'image')
    const photoSources: PhotoSources = new Map()
    // One at a time, so that only one decoded photo is in memory.
    for (const image of images) photoSources.set(image.path, await dispatch(createPhotoSource(image)))

    const timeZone = getTimeZone()
    const html = renderReportDocument(report, { photoSources, generatedAt: dispatch(getServerTime()), timeZone })
    const fileName = `${report.reference}.pdf`
    const { uri } = await services.downloadStore.importFile(
      await services.printer.createPdf(html),
      `exports/${fileName}`,
    )
    return { html, file: { uri, fileName, mimeType: PDF_MIME_TYPE } }
  }
}

function createPhotoSource(attachment: Attachment): AppThunk<Promise<string>> {
  return async (dispatch, _getState, { services }) => {
    try {
      const uri = await dispatch(downloadAttachment({ attachment }))
      const { createDataUri } = services.imageResizer
      const source = await createDataUri(uri, { maxEdge: PHOTO_MAX_EDGE, format: getImageFormat(attachment.mimeType) })
      if (source.length <= PHOTO_SOURCE_MAX_LENGTH) return source
      // A PNG this large is a photograph, which is far smaller as a JPEG.
      return await createDataUri(uri, { maxEdge: PHOTO_MAX_EDGE, format: 'jpeg' })
    } catch (error) {
      throw new AppError({ code: 'photo_unavailable', message: `path=${attachment.path}: ${String(error)}` })
    }
  }
}
