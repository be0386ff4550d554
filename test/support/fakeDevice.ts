import type { AppServices } from '@/services/AppServices'
import type { DateTimePickerProps } from '@/services/device/DateTimePicker'
import type { PickedFile } from '@/services/device/filePicker'
import type { FileStore } from '@/services/device/fileStore'

function createKeyValueStore() {
  const items = new Map<string, string>()
  return {
    items,
    getItem: jest.fn(async (key: string) => items.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => void items.set(key, value)),
    removeItem: async (key: string) => void items.delete(key),
  }
}

function createFileStore(): FileStore & { paths: Set<string> } {
  const paths = new Set<string>()
  const getUri = (path: string) => `file:///store/${path}`

  function addFile(path: string) {
    paths.add(path)
    return getUri(path)
  }

  return {
    paths,
    findUri: async (path) => (paths.has(path) ? getUri(path) : null),
    importFile: async (_sourceUri, path) => ({ uri: addFile(path), sizeBytes: 2048 }),
    downloadFile: async (_download, path) => addFile(path),
    createUploadPart: async (file) => file,
    deleteFile: async (path) => void paths.delete(path),
    deleteAllFiles: async () => paths.clear(),
  }
}

function createConnectivity() {
  const listeners = new Set<(isOnline: boolean) => void>()
  return {
    isOnline: true,
    setIsOnline(isOnline: boolean) {
      this.isOnline = isOnline
      listeners.forEach((listener) => listener(isOnline))
    },
    subscribe(listener: (isOnline: boolean) => void) {
      listeners.add(listener)
      listener(this.isOnline)
      return () => void listeners.delete(listener)
    },
  }
}

const createCancelledPicker = () => jest.fn(async (): Promise<PickedFile[]> => [])

/** The services that outlive an app restart. */
export function createFakeDevice() {
  return {
    secureStore: createKeyValueStore(),
    localStore: createKeyValueStore(),
    draftFileStore: createFileStore(),
    downloadStore: createFileStore(),
    filePicker: {
      takePhoto: createCancelledPicker(),
      pickImages: createCancelledPicker(),
      pickDocuments: createCancelledPicker(),
      getInterruptedImages: createCancelledPicker(),
    },
    imageResizer: { resizeImage: jest.fn(async (uri: string) => `${uri}.resized`) },
    connectivity: createConnectivity(),
    haptics: { signalSuccess: jest.fn(), signalError: jest.fn() },
    DateTimePicker: jest.fn((_props: DateTimePickerProps) => null),
  } satisfies Omit<AppServices, 'httpClient'>
}
