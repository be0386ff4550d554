import { Directory, File, Paths } from 'expo-file-system'

import { expoDownloadStore, expoDraftFileStore } from '@/services/device/fileStore'

const DOWNLOAD = {
  url: 'https://api.flareline.test/files/1',
  headers: {},
  signal: new AbortController().signal,
  onProgress: jest.fn(),
}

async function importPickedFile(path: string) {
  const file = new File(Paths.cache, 'picked')
  await file.write('12345')
  return expoDraftFileStore.importFile(file.uri, path)
}

afterEach(() => Promise.all([expoDraftFileStore.deleteAllFiles(), expoDownloadStore.deleteAllFiles()]))

it('moves a picked file into the documents directory', async () => {
  expect(await importPickedFile('a.pdf')).toEqual({ uri: `${Paths.document.uri}drafts/a.pdf`, sizeBytes: 5 })
})

it('finds a draft file after the documents directory has moved', async () => {
  const { uri } = await importPickedFile('a.jpeg')
  const movedDirectory = new Directory('file:///new-container/Documents')
  const movedFile = new File(movedDirectory, 'drafts', 'a.jpeg')
  movedFile.parentDirectory.create({ intermediates: true })
  await new File(uri).move(movedFile)
  jest.spyOn(Paths, 'document', 'get').mockReturnValueOnce(movedDirectory)

  expect(await expoDraftFileStore.findUri('a.jpeg')).toBe(movedFile.uri)
})

it('does not find a deleted file', async () => {
  await importPickedFile('a.pdf')

  await expoDraftFileStore.deleteFile('a.pdf')

  expect(await expoDraftFileStore.findUri('a.pdf')).toBeNull()
})

describe.each(['plan [rev 2].pdf', '100% #1 ^{a}.pdf', '火災報告.xlsx'])('a download named %s', (fileName) => {
  it('is found under that name', async () => {
    await expoDownloadStore.downloadFile(DOWNLOAD, `original/${fileName}`)

    const uri = await expoDownloadStore.findUri(`original/${fileName}`)

    expect(decodeURIComponent(String(uri))).toBe(`${Paths.cache.uri}downloads/original/${fileName}`)
  })

  it('has a URI that java.net.URI accepts', async () => {
    expect(await expoDownloadStore.downloadFile(DOWNLOAD, fileName)).toMatch(/^file:[\w/.%]+$/)
  })
})

it.each([
  ['response has status: 401', 'unauthorized'],
  ['response has status 404', 'not_found'],
  ['response has status 422', 'validation_error'],
  ['response has status 502', 'service_unavailable'],
  ['unexpected end of stream', 'network_error'],
])('converts the download failure "%s" to %s', async (message, code) => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValueOnce(new Error(message))

  await expect(expoDownloadStore.downloadFile(DOWNLOAD, 'a.pdf')).rejects.toMatchObject({ code })
})

it('leaves no partial file after a failed download', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
    destination.create()
    throw new Error('unexpected end of stream')
  })

  await expect(expoDownloadStore.downloadFile(DOWNLOAD, 'a.pdf')).rejects.toThrow('unexpected end of stream')

  expect(new Directory(Paths.cache, 'downloads').list()).toEqual([])
})
