import { readFile } from 'node:fs/promises'

import { test, type Browser, type Download } from '@playwright/test'
import { extractText, getDocumentProxy, getResolvedPDFJS } from 'unpdf'

type PdfPage = { text: string; imageWidths: number[] }

/** The preview shares the document's HTML. Chromium prints it here, as Android's WebView does for expo-print. */
export async function printDocument(browser: Browser, download: Download): Promise<PdfPage[]> {
  const page = await browser.newPage()
  await page.setContent(await readFile(await download.path(), 'utf8'))
  const bytes = await page.pdf({ path: test.info().outputPath('report.pdf'), preferCSSPageSize: true })
  await page.close()
  return parsePages(new Uint8Array(bytes))
}

async function parsePages(bytes: Uint8Array): Promise<PdfPage[]> {
  const { OPS } = await getResolvedPDFJS()
  const pdf = await getDocumentProxy(bytes)
  const { text: pageTexts } = await extractText(pdf)
  return Promise.all(
    pageTexts.map(async (text, pageIndex) => {
      const { fnArray, argsArray } = await (await pdf.getPage(pageIndex + 1)).getOperatorList()
      const imageArguments = argsArray.filter((_arguments, index) => fnArray[index] === OPS.paintImageXObject)
      return { text, imageWidths: imageArguments.map(([, width]) => width) }
    }),
  )
}
