import type { ReactNode } from 'react'

import { PDF_MIME_TYPE } from '@/features/attachments/fileTypes'
import type { FileViewer, LocalFile } from '@/services/device/fileViewer'
import type { HtmlViewProps } from '@/services/device/HtmlView'
import type { Printer } from '@/services/device/printer'

/** A page cannot write a PDF, so the preview's "PDF" is its HTML. The print dialog can save that as a PDF. */
export const browserPrinter: Printer = {
  createPdf: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
  async printPdf(uri) {
    const printWindow = window.open(uri)
    printWindow?.addEventListener('load', () => printWindow.print())
  },
}

/** A new tab stands for the PDF viewer, and a download for other viewers and for the share sheet. */
export const browserFileViewer: FileViewer = {
  canOpenFile: async () => true,
  async openFile(file) {
    if (file.mimeType === PDF_MIME_TYPE) window.open(file.uri)
    else await saveFile(file)
  },
  shareFile: saveFile,
}

export function BrowserHtmlView({ title, html }: HtmlViewProps): ReactNode {
  return <iframe title={title} srcDoc={html} style={{ flex: 1, border: 0 }} />
}

async function saveFile({ uri, fileName }: LocalFile): Promise<void> {
  const { type } = await (await fetch(uri)).blob()
  const link = document.createElement('a')
  link.href = uri
  link.download = type === 'text/html' ? `${fileName}.html` : fileName
  link.click()
}
