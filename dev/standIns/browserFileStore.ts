import { createStore, clear, del, get, set } from 'idb-keyval'

import { createDownloadError, type FileStore } from '@/services/device/fileStore'

/** Keeps files in IndexedDB, so that they survive a reload as files on a phone survive a restart. */
export function createBrowserFileStore(databaseName: string): FileStore {
  const store = createStore(databaseName, 'files')

  return {
    async findUri(path) {
      const blob = await get<Blob>(path, store)
      return blob ? URL.createObjectURL(blob) : null
    },
    async importFile(sourceUri, path) {
      const blob = await (await fetch(sourceUri)).blob()
      await set(path, blob, store)
      return { uri: URL.createObjectURL(blob), sizeBytes: blob.size }
    },
    async downloadFile({ url, headers, signal, onProgress }, path) {
      const response = await fetch(url, { headers, signal }).catch((error: unknown) => {
        throw createDownloadError(null, String(error))
      })
      if (!response.ok) throw createDownloadError(response.status, response.statusText)
      const blob = await response.blob()
      onProgress(blob.size)
      await set(path, blob, store)
      return URL.createObjectURL(blob)
    },
    createUploadPart: async ({ uri }) => (await fetch(uri)).blob(),
    deleteFile: (path) => del(path, store),
    deleteAllFiles: () => clear(store),
  }
}
