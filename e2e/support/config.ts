import path from 'node:path'

import { getPushRelayUrl, getStandInPorts, type BackendConfig } from '../../dev/scripts/backend'
import { DATABASE_URL, readPort, REDIS_URL } from '../../dev/scripts/environment'
import { DATA_DIRECTORY } from '../../dev/scripts/paths'

// Every resource of a run derives from this port, so that several checkouts can run at once.
const BASE_PORT = readPort('E2E_BASE_PORT', 8100)
const DATABASE_NAME = `${new URL(DATABASE_URL).pathname.slice(1)}_e2e_${BASE_PORT}`

export const APP_PORT = BASE_PORT + 1
export const API_URL = `http://127.0.0.1:${BASE_PORT}`
export const APP_URL = `http://127.0.0.1:${APP_PORT}`
export const PUSH_RELAY_URL = getPushRelayUrl(BASE_PORT)
export const MAIL_SINK_URL = `http://127.0.0.1:${getStandInPorts(BASE_PORT).mailSink}`

export const RUN_DIRECTORY = path.join(DATA_DIRECTORY, `e2e-${BASE_PORT}`)
export const EXPORT_DIRECTORY = path.join(RUN_DIRECTORY, 'export')
export const SAMPLE_FILES_DIRECTORY = path.join(RUN_DIRECTORY, 'sample-files')

export const BACKEND_CONFIG: BackendConfig = {
  host: '127.0.0.1',
  port: BASE_PORT,
  databaseUrl: replaceDatabase(DATABASE_URL, DATABASE_NAME),
  redisUrl: REDIS_URL,
  dataDirectory: RUN_DIRECTORY,
  corsOrigins: [APP_URL],
  reloadsOnChange: false,
}

function replaceDatabase(connectionUrl: string, database: string): string {
  const url = new URL(connectionUrl)
  url.pathname = `/${database}`
  return url.href
}
