import { randomUUID } from 'expo-crypto'
import { Directory, File, Paths } from 'expo-file-system'

import { AppError } from '../AppError'

type NativeUploadPart = { uri: string; name: string; type: string }
export type UploadPart = NativeUploadPart | Blob

declare global {
  // React Native's FormData streams a part from its URI. The standard typings lack that overload.
  interface FormData {
    append(name: string, value: UploadPart): void
  }
}

type Download = {
  url: string
  headers: Record<string, string>
  signal: AbortSignal
  onProgress: (bytesWritten: number) => void
}

/** Paths are relative to the store, because the app's directories can move between launches. */
export type FileStore = {
  findUri: (path: string) => Promise<string | null>
  /** Moves a temporary file, such as a picker's result, into the store. */
  importFile: (sourceUri: string, path: string) => Promise<{ uri: string; sizeBytes: number }>
  downloadFile: (download: Download, path: string) => Promise<string>
  createUploadPart: (file: NativeUploadPart) => Promise<UploadPart>
  deleteFile: (path: string) => Promise<void>
  deleteAllFiles: () => Promise<void>
}

export function createDownloadError(status: number | null, message: string): AppError {
  if (status === null) return new AppError({ code: 'network_error', message })
  if (status === 401) return new AppError({ code: 'unauthorized', message })
  if (status === 403) return new AppError({ code: 'forbidden', message })
  if (status === 404) return new AppError({ code: 'not_found', message })
  if (status === 422) return new AppError({ code: 'validation_error', message })
  return new AppError({ code: 'service_unavailable', message })
}

function createExpoFileStore(getDirectory: () => Directory): FileStore {
  function getFile(path: string): File {
    // Paths.join leaves square brackets unescaped, and Android's java.net.URI rejects them.
    return new File(Paths.join(getDirectory(), path).replace(/[[\]]/g, encodeURIComponent))
  }

  async function moveIntoStore(file: File, path: string): Promise<File> {
    const destination = getFile(path)
    destination.parentDirectory.create({ intermediates: true, idempotent: true })
    await file.move(destination, { overwrite: true })
    return destination
  }

  return {
    async findUri(path) {
      const file = getFile(path)
      return file.exists ? file.uri : null
    },

    async importFile(sourceUri, path) {
      const { uri, size } = await moveIntoStore(new File(sourceUri), path)
      return { uri, sizeBytes: size }
    },

    async downloadFile({ url, headers, signal, onProgress }, path) {
      // Android leaves a partial file after a failure, so only a complete download gets its final path.
      const partialFile = new File(getDirectory(), `${randomUUID()}.partial`)
      getDirectory().create({ idempotent: true })
      try {
        await File.downloadFileAsync(url, partialFile, {
          headers,
          signal,
          onProgress: ({ bytesWritten }) => onProgress(bytesWritten),
        })
      } catch (error) {
        deleteIfExists(partialFile)
        // expo-file-system reports the HTTP status only in its message.
        const status = /response has status:? (\d{3})/.exec(String(error))?.[1]
        throw createDownloadError(status === undefined ? null : Number(status), String(error))
      }
      return (await moveIntoStore(partialFile, path)).uri
    },

    createUploadPart: async (file) => file,
    deleteFile: async (path) => deleteIfExists(getFile(path)),
    deleteAllFiles: async () => deleteIfExists(getDirectory()),
  }
}

function deleteIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete()
}

export const expoDraftFileStore = createExpoFileStore(() => new Directory(Paths.document, 'drafts'))
export const expoDownloadStore = createExpoFileStore(() => new Directory(Paths.cache, 'downloads'))
