import type { LiveHandlers } from '@/services/api/liveUpdates'
import type { AppServices } from '@/services/AppServices'
import type { DateTimePickerProps } from '@/services/device/DateTimePicker'
import type { PickedFile } from '@/services/device/filePicker'
import type { FileStore } from '@/services/device/fileStore'
import type { LocalFile } from '@/services/device/fileViewer'
import type { HtmlViewProps } from '@/services/device/HtmlView'

import { PUSH_TOKEN } from './factories'
import { createFakePush } from '../../dev/fakePush'

function createKeyValueStore() {
  const items = new Map<string, string>()
  return {
    items,
    getItem: jest.fn(async (key: string) => items.get(key) ?? null),
    setItem: jest.fn(async (key: string, value: string) => void items.set(key, value)),
    removeItem: async (key: string) => void items.delete(key),
    clear: async () => items.clear(),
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

function createEmitter<Value = void>() {
  const listeners = new Set<(value: Value) => void>()
  return {
    emit: (value: Value) => listeners.forEach((listener) => listener(value)),
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
}

function createConnectivity() {
  const emitter = createEmitter<boolean>()
  return {
    isOnline: true,
    setIsOnline(isOnline: boolean) {
      this.isOnline = isOnline
      emitter.emit(isOnline)
    },
    subscribe(listener: (isOnline: boolean) => void) {
      listener(this.isOnline)
      return emitter.subscribe(listener)
    },
  }
}

function createBackButton() {
  const { emit, subscribe } = createEmitter()
  return { press: emit, intercept: subscribe }
}

function createLiveUpdates() {
  const connections = new Set<LiveHandlers>()
  return {
    connections,
    connect(handlers: LiveHandlers) {
      connections.add(handlers)
      return () => void connections.delete(handlers)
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
    imageResizer: {
      resizeImage: jest.fn(async (uri: string) => `${uri}.resized`),
      createDataUri: jest.fn(async (_uri: string, _options: { format: string }) => 'data:image/jpeg;base64,AAAA'),
    },
    connectivity: createConnectivity(),
    haptics: { signalSuccess: jest.fn(), signalError: jest.fn() },
    liveUpdates: createLiveUpdates(),
    pushGateway: createFakePush(PUSH_TOKEN),
    backButton: createBackButton(),
    links: { ...createEmitter<string>(), openUrl: jest.fn(async (_url: string) => {}) },
    cacheDatabase: createKeyValueStore(),
    printer: {
      createPdf: jest.fn(async (_html: string) => 'file:///cache/print.pdf'),
      printPdf: jest.fn(async (_uri: string) => {}),
    },
    fileViewer: {
      canOpenFile: jest.fn(async (_file: LocalFile): Promise<boolean> => true),
      openFile: jest.fn(async (_file: LocalFile) => {}),
      shareFile: jest.fn(async (_file: LocalFile) => {}),
    },
    HtmlView: jest.fn((_props: HtmlViewProps) => null),
    DateTimePicker: jest.fn((_props: DateTimePickerProps) => null),
  } satisfies Omit<AppServices, 'httpClient'>
}
