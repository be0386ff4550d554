import type { AxiosInstance } from 'axios'
import { createContext, use, type ComponentType } from 'react'

import type { Connectivity } from './device/connectivity'
import type { DateTimePickerProps } from './device/DateTimePicker'
import type { FilePicker } from './device/filePicker'
import type { FileStore } from './device/fileStore'
import type { Haptics } from './device/haptics'
import type { ImageResizer } from './device/imageResizer'
import type { KeyValueStore } from './device/keyValueStore'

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
  DateTimePicker: ComponentType<DateTimePickerProps>
}

export const ServicesContext = createContext<AppServices | null>(null)

export function useServices(): AppServices {
  const services = use(ServicesContext)
  if (services === null) throw new Error('useServices was called outside ServicesContext')
  return services
}
