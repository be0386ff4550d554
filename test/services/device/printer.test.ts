import { printAsync, printToFileAsync } from 'expo-print'

import { expoPrinter } from '@/services/device/printer'

const URI = 'file:///cache/INC-1001.pdf'

jest.mock('expo-print')

function failPrintOnce(code: string) {
  jest.mocked(printAsync).mockRejectedValueOnce(Object.assign(new Error(code), { code }))
}

it('creates the file with a fixed A4 layout', async () => {
  jest.mocked(printToFileAsync).mockResolvedValueOnce({ uri: URI, numberOfPages: 1 })

  expect(await expoPrinter.createPdf('<p>Fire</p>')).toBe(URI)
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Fire</p>',
    width: 595,
    height: 842,
    margins: { top: 42, right: 42, bottom: 42, left: 42 },
    textZoom: 100,
  })
})

it('prints the file', async () => {
  await expoPrinter.printPdf(URI)

  expect(printAsync).toHaveBeenCalledWith({ uri: URI })
})

it('resolves when the print dialog is cancelled', async () => {
  failPrintOnce('ERR_PRINT_INCOMPLETE')

  await expect(expoPrinter.printPdf(URI)).resolves.toBeUndefined()
})

it('rejects when the print job fails', async () => {
  failPrintOnce('ERR_PRINTING_JOB_FAILED')

  await expect(expoPrinter.printPdf(URI)).rejects.toThrow('ERR_PRINTING_JOB_FAILED')
})
