import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { createElement } from 'react'

import { App } from '@/App'
import { getApiUrl } from '@/config/environment'
import { createHttpClient } from '@/services/api/httpClient'
import type { AppServices } from '@/services/AppServices'
import { netInfoConnectivity } from '@/services/device/connectivity'
import { NativeDateTimePicker } from '@/services/device/DateTimePicker'
import { expoFilePicker } from '@/services/device/filePicker'
import { expoDownloadStore, expoDraftFileStore } from '@/services/device/fileStore'
import { expoHaptics } from '@/services/device/haptics'
import { expoImageResizer } from '@/services/device/imageResizer'
import { asyncStorageStore, expoSecureStore } from '@/services/device/keyValueStore'

const services: AppServices = {
  httpClient: createHttpClient(getApiUrl()),
  secureStore: expoSecureStore,
  localStore: asyncStorageStore,
  draftFileStore: expoDraftFileStore,
  downloadStore: expoDownloadStore,
  filePicker: expoFilePicker,
  imageResizer: expoImageResizer,
  connectivity: netInfoConnectivity,
  haptics: expoHaptics,
  DateTimePicker: NativeDateTimePicker,
}

void preventAutoHideAsync()
registerRootComponent(() => createElement(App, { services }))
