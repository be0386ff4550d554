import { spawnSync } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import type { ConcurrentlyCommandInput } from 'concurrently'

import { ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths'

// An open connection would otherwise delay each reload and shutdown by up to 30 seconds.
const GUNICORN_COMMAND = 'gunicorn --log-level warning --keep-alive 0 --graceful-timeout 1'
const WORKER_COMMAND = 'celery --quiet --app flareline.worker worker --beat'

/** Ofcom reserves 020 7946 0xxx for fiction. */
const DUTY_PHONE_NUMBER = '+44 20 7946 0999'

/** What differs between the backends of the preview, the phone and the end-to-end tests. */
export type BackendConfig = {
  host: string
  port: number
  databaseUrl: string
  redisUrl: string
  /** Holds the uploads and the secret key. */
  dataDirectory: string
  corsOrigins: string[]
  reloadsOnChange: boolean
}

/** The stand-ins listen on loopback. The end-to-end tests serve the app on `apiPort + 1`. */
export function getStandInPorts(apiPort: number): { pushRelay: number; smtp: number; mailSink: number } {
  return { pushRelay: apiPort + 2, smtp: apiPort + 3, mailSink: apiPort + 4 }
}

export function getPushRelayUrl(apiPort: number): string {
  return `http://127.0.0.1:${getStandInPorts(apiPort).pushRelay}`
}

export function buildBackendProcesses(config: BackendConfig): ConcurrentlyCommandInput[] {
  const ports = getStandInPorts(config.port)
  const apiCommand = `${GUNICORN_COMMAND} --bind ${config.host}:${config.port} --workers 2 "flareline:create_app()"`
  const commandsByName = {
    api: config.reloadsOnChange ? `${apiCommand} --reload` : apiCommand,
    worker: config.reloadsOnChange
      ? `watchfiles --filter python --verbosity warning "${WORKER_COMMAND}" flareline`
      : WORKER_COMMAND,
    relay: `${GUNICORN_COMMAND} --bind 127.0.0.1:${ports.pushRelay} --workers 1 dev.servers.push_relay:app`,
    mail: `python -m dev.servers.mail_sink --smtp-port ${ports.smtp} --http-port ${ports.mailSink}`,
  }
  return Object.entries(commandsByName).map(([name, command]) => ({
    name,
    command: `poetry run ${command}`,
    cwd: SERVER_DIRECTORY,
    env: buildBackendEnvironment(config),
  }))
}

/** Runs commands of dev/database/__main__.py. A failure throws their standard error. */
export function runDatabaseCommands(config: BackendConfig, args: string[]): void {
  const { error, status, stderr } = spawnSync('poetry', ['run', 'python', '-m', 'dev.database', ...args], {
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, ...buildBackendEnvironment(config) },
    encoding: 'utf8',
  })
  if (status !== 0) {
    throw error ?? new Error(stderr.trim())
  }
}

export function buildBackendEnvironment(config: BackendConfig): Record<string, string> {
  return {
    DATABASE_URL: config.databaseUrl,
    REDIS_URL: config.redisUrl,
    REDIS_NAMESPACE: `flareline-${config.port}`,
    SECRET_KEY: getOrCreateSecretKey(config.dataDirectory),
    UPLOAD_DIRECTORY: path.join(config.dataDirectory, 'uploads'),
    CORS_ORIGINS: config.corsOrigins.join(','),
    PUSH_RELAY_URL: `${getPushRelayUrl(config.port)}/api/push`,
    MAIL_SERVER: '127.0.0.1',
    MAIL_PORT: String(getStandInPorts(config.port).smtp),
    MAIL_DEFAULT_SENDER: 'flareline@example.com',
    DUTY_PHONE_NUMBER,
    PYTHONPATH: ROOT_DIRECTORY,
  }
}

// The key is stored so that a signed-in user stays signed in after a restart.
function getOrCreateSecretKey(dataDirectory: string): string {
  const keyPath = path.join(dataDirectory, 'secret-key')
  if (!existsSync(keyPath)) {
    mkdirSync(dataDirectory, { recursive: true })
    writeFileSync(keyPath, randomBytes(32).toString('hex'), { mode: 0o600 })
  }
  return readFileSync(keyPath, 'utf8')
}
