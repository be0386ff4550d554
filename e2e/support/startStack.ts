// Playwright's web server: the real backend on a new database, and a static export of the dev entry.
import { execFileSync } from 'node:child_process'
import { rmSync } from 'node:fs'

import {
  APP_PORT,
  API_URL,
  BACKEND_CONFIG,
  EXPORT_DIRECTORY,
  PUSH_RELAY_URL,
  RUN_DIRECTORY,
  SAMPLE_FILES_DIRECTORY,
} from './config'
import { buildBackendEnvironment, buildBackendProcesses, runDatabaseCommands } from '../../dev/scripts/backend'
import { EXPO_CLI_ENVIRONMENT } from '../../dev/scripts/environment'
import { SERVER_DIRECTORY } from '../../dev/scripts/paths'
import { checkBackendPortsAreFree, checkRedis, checkServerPackages } from '../../dev/scripts/prerequisites'
import { runProcesses, runScript } from '../../dev/scripts/processes'

runScript(async () => {
  checkServerPackages()
  await checkRedis(BACKEND_CONFIG.redisUrl)
  await checkBackendPortsAreFree(BACKEND_CONFIG.port, 'E2E_BASE_PORT')

  rmSync(RUN_DIRECTORY, { recursive: true, force: true })
  runDatabaseCommands(BACKEND_CONFIG, ['drop', 'create', 'migrate', 'write-sample-files', SAMPLE_FILES_DIRECTORY])
  execFileSync('expo', ['export', '--platform', 'web', '--output-dir', EXPORT_DIRECTORY, 'dev'], {
    env: {
      ...process.env,
      ...EXPO_CLI_ENVIRONMENT,
      EXPO_PUBLIC_API_URL: API_URL,
      EXPO_PUBLIC_PUSH_RELAY_URL: PUSH_RELAY_URL,
    },
    stdio: 'inherit',
  })

  await runProcesses([
    ...buildBackendProcesses(BACKEND_CONFIG),
    {
      name: 'app',
      command: `poetry run gunicorn --bind 127.0.0.1:${APP_PORT} --log-level warning dev.scripts.e2e_server:app`,
      cwd: SERVER_DIRECTORY,
      env: { ...buildBackendEnvironment(BACKEND_CONFIG), EXPORT_DIRECTORY },
    },
  ])
})
