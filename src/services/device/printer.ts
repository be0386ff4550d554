import { printAsync, printToFileAsync } from 'expo-print'

import { hasNativeErrorCode } from './nativeError'

export type Printer = {
  /** Returns the URI of a temporary PDF file. */
  createPdf: (html: string) => Promise<string>
  printPdf: (uri: string) => Promise<void>
}

/** A4, in points. iOS takes the margin as an option, and Android reads it from the document's `@page` rule. */
export const PDF_PAGE = { width: 595, height: 842, margin: 42 }

export const expoPrinter: Printer = {
  async createPdf(html) {
    const { width, height, margin } = PDF_PAGE
    const margins = { top: margin, right: margin, bottom: margin, left: margin }
    // Without textZoom, Android's WebView scales the document's text by the device's font size.
    return (await printToFileAsync({ html, width, height, margins, textZoom: 100 })).uri
  },

  async printPdf(uri) {
    try {
      await printAsync({ uri })
    } catch (error) {
      // iOS rejects when the user cancels the print dialog.
      if (!hasNativeErrorCode(error, 'ERR_PRINT_INCOMPLETE')) throw error
    }
  },
}
