import path from 'node:path'
import { setTimeout } from 'node:timers/promises'

import type { ConcurrentlyCommandInput } from 'concurrently'

import { buildBackendProcesses, runDatabaseCommands, type BackendConfig } from './backend'
import { DATABASE_URL, readPort, REDIS_URL } from './environment'
import { DATA_DIRECTORY } from './paths'
import { checkBackendPortsAreFree, checkPortIsFree, checkRedis, checkServerPackages } from './prerequisites'
import { runProcesses } from './processes'
import accounts from '../database/data/accounts.json'

const POLL_INTERVAL_MS = 250

type Ports = {
  api: number
  metro: number
}

type DevelopmentStackOptions = {
  ports: Ports
  apiHost: string
  corsOrigins: string[]
  metroProcess: ConcurrentlyCommandInput
  /** The addresses to print once both servers answer. */
  appUrl: string
  apiUrl: string
}

export function readPorts(): Ports {
  return { api: readPort('API_PORT', 8000), metro: readPort('METRO_PORT', 8081) }
}

export async function runDevelopmentStack(options: DevelopmentStackOptions): Promise<void> {
  const backend: BackendConfig = {
    host: options.apiHost,
    port: options.ports.api,
    databaseUrl: DATABASE_URL,
    redisUrl: REDIS_URL,
    dataDirectory: path.join(DATA_DIRECTORY, 'development'),
    corsOrigins: options.corsOrigins,
    reloadsOnChange: true,
  }

  checkServerPackages()
  await checkRedis(backend.redisUrl)
  await checkBackendPortsAreFree(options.ports.api, 'API_PORT')
  await checkPortIsFree(options.ports.metro, 'METRO_PORT')
  runDatabaseCommands(backend, ['create', 'migrate', 'load-sample-data'])

  void printSummaryWhenReady(options)
  await runProcesses([...buildBackendProcesses(backend), options.metroProcess])
}

async function printSummaryWhenReady({ ports, appUrl, apiUrl }: DevelopmentStackOptions): Promise<void> {
  await waitUntilReachable(`http://127.0.0.1:${ports.api}/health`)
  await waitUntilReachable(`http://127.0.0.1:${ports.metro}/status`)
  const testEmails = Object.values(accounts.testLogins).map((account) => account.email)
  console.log(`
Flareline is running. Press Ctrl-C to stop.

  App       ${appUrl}
  API       ${apiUrl}
  Logins    ${testEmails.join(', ')}
  Password  ${accounts.password}
`)
}

async function waitUntilReachable(url: string): Promise<void> {
  while (!(await isReachable(url))) {
    // An unreferenced timer lets the script exit if a server fails to start.
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false })
  }
}

function isReachable(url: string): Promise<boolean> {
  return fetch(url).then(
    (response) => response.ok,
    () => false,
  )
}
