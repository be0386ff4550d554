import type { AxiosInstance } from 'axios'
import { createContext, use, type ComponentType } from 'react'

import type { LiveUpdates } from './api/liveUpdates'
import type { BackButton } from './device/backButton'
import type { CacheDatabase } from './device/cacheDatabase'
import type { Connectivity } from './device/connectivity'
import type { DateTimePickerProps } from './device/DateTimePicker'
import type { FilePicker } from './device/filePicker'
import type { FileStore } from './device/fileStore'
import type { FileViewer } from './device/fileViewer'
import type { Haptics } from './device/haptics'
import type { HtmlViewProps } from './device/HtmlView'
import type { ImageResizer } from './device/imageResizer'
import type { KeyValueStore } from './device/keyValueStore'
import type { Links } from './device/links'
import type { Printer } from './device/printer'
import type { PushGateway } from './device/pushGateway'

/** Everything the app needs from its host. The entry point supplies the implementations. */
export type AppServices = {
  httpClient: AxiosInstance
  secureStore: KeyValueStore
  localStore: KeyValueStore
  draftFileStore: FileStore
  downloadStore: FileStore
  filePicker: FilePicker
  imageResizer: ImageResizer
  connectivity: Connectivity
  haptics: Haptics
  liveUpdates: LiveUpdates
  pushGateway: PushGateway
  backButton: BackButton
  links: Links
  cacheDatabase: CacheDatabase
  printer: Printer
  fileViewer: FileViewer
  HtmlView: ComponentType<HtmlViewProps>
  DateTimePicker: ComponentType<DateTimePickerProps>
}

export const ServicesContext = createContext<AppServices | null>(null)

export function useServices(): AppServices {
  const services = use(ServicesContext)
  if (services === null) throw new Error('useServices was called outside ServicesContext')
  return services
}
