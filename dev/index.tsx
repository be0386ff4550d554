import { registerRootComponent } from 'expo'

import { App } from '@/App'
import { getApiUrl } from '@/config/environment'
import { createHttpClient } from '@/services/api/httpClient'
import { createLiveUpdates } from '@/services/api/liveUpdates'
import type { AppServices } from '@/services/AppServices'
import { expoFilePicker } from '@/services/device/filePicker'
import { expoHaptics } from '@/services/device/haptics'
import { expoImageResizer } from '@/services/device/imageResizer'
import { asyncStorageStore } from '@/services/device/keyValueStore'

import { browserCacheDatabase } from './standIns/browserCacheDatabase'
import { browserConnectivity } from './standIns/browserConnectivity'
import { BrowserDateTimePicker } from './standIns/BrowserDateTimePicker'
import { browserFileViewer, BrowserHtmlView, browserPrinter } from './standIns/browserDocuments'
import { createBrowserFileStore } from './standIns/browserFileStore'
import { browserBackButton, browserLinks } from './standIns/browserNavigation'
import { connectBrowserPush } from './standIns/browserPush'
import './preview.css'

const services: AppServices = {
  httpClient: createHttpClient(getApiUrl()),
  secureStore: asyncStorageStore,
  localStore: asyncStorageStore,
  draftFileStore: createBrowserFileStore('drafts'),
  downloadStore: createBrowserFileStore('downloads'),
  filePicker: expoFilePicker,
  imageResizer: expoImageResizer,
  connectivity: browserConnectivity,
  haptics: expoHaptics,
  liveUpdates: createLiveUpdates(getApiUrl()),
  pushGateway: connectBrowserPush(),
  backButton: browserBackButton,
  links: browserLinks,
  cacheDatabase: browserCacheDatabase,
  printer: browserPrinter,
  fileViewer: browserFileViewer,
  HtmlView: BrowserHtmlView,
  DateTimePicker: BrowserDateTimePicker,
}

registerRootComponent(() => <App services={services} />)
