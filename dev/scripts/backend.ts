import { spawnSync } from 'node:child_process'
import { randomBytes } from 'node:crypto'
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'

import type { ConcurrentlyCommandInput } from 'concurrently'

import { ROOT_DIRECTORY, SERVER_DIRECTORY } from './paths'

/** What differs between the backends of the preview, the phone and the end-to-end tests. */
export interface BackendConfig {
  host: string
  port: number
  databaseUrl: string
  redisUrl: string
  /** Holds the uploads and the secret key. */
  dataDirectory: string
  corsOrigins: string[]
  reloadsOnChange: boolean
}

export function buildBackendProcesses(config: BackendConfig): ConcurrentlyCommandInput[] {
  const gunicornOptions = [
    `--bind ${config.host}:${config.port}`,
    '--workers 2',
    '--log-level warning',
    // An open connection would otherwise delay each reload and shutdown by up to 30 seconds.
    '--keep-alive 0',
    '--graceful-timeout 1',
    ...(config.reloadsOnChange ? ['--reload'] : []),
  ]
  return [
    {
      name: 'api',
      command: `poetry run gunicorn ${gunicornOptions.join(' ')} "flareline:create_app()"`,
      cwd: SERVER_DIRECTORY,
      env: buildBackendEnvironment(config),
    },
  ]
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
    SECRET_KEY: getOrCreateSecretKey(config.dataDirectory),
    UPLOAD_DIRECTORY: path.join(config.dataDirectory, 'uploads'),
    CORS_ORIGINS: config.corsOrigins.join(','),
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
