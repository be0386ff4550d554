import { registerRootComponent } from 'expo'
import { preventAutoHideAsync } from 'expo-splash-screen'
import { createElement } from 'react'

import { App } from '@/App'
import { getApiUrl } from '@/config/environment'
import { createHttpClient } from '@/services/api/httpClient'
import { createLiveUpdates } from '@/services/api/liveUpdates'
import type { AppServices } from '@/services/AppServices'
import { nativeBackButton } from '@/services/device/backButton'
import { sqliteCacheDatabase } from '@/services/device/cacheDatabase'
import { netInfoConnectivity } from '@/services/device/connectivity'
import { NativeDateTimePicker } from '@/services/device/DateTimePicker'
import { expoFilePicker } from '@/services/device/filePicker'
import { expoDownloadStore, expoDraftFileStore } from '@/services/device/fileStore'
import { expoFileViewer } from '@/services/device/fileViewer'
import { expoHaptics } from '@/services/device/haptics'
import { NativeHtmlView } from '@/services/device/HtmlView'
import { expoImageResizer } from '@/services/device/imageResizer'
import { asyncStorageStore, expoSecureStore } from '@/services/device/keyValueStore'
import { nativeLinks } from '@/services/device/links'
import { expoPrinter } from '@/services/device/printer'
import { expoPushGateway } from '@/services/device/pushGateway'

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
  liveUpdates: createLiveUpdates(getApiUrl()),
  pushGateway: expoPushGateway,
  backButton: nativeBackButton,
  links: nativeLinks,
  cacheDatabase: sqliteCacheDatabase,
  printer: expoPrinter,
  fileViewer: expoFileViewer,
  HtmlView: NativeHtmlView,
  DateTimePicker: NativeDateTimePicker,
}

void preventAutoHideAsync()
registerRootComponent(() => createElement(App, { services }))
