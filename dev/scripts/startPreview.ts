// `npm run dev`: the backend and the browser preview of the dev entry, on loopback only.
import { getPushRelayUrl } from './backend'
import { readPorts, runDevelopmentStack } from './developmentStack'
import { EXPO_CLI_ENVIRONMENT } from './environment'
import { runScript } from './processes'

runScript(async () => {
  const ports = readPorts()
  const apiUrl = `http://127.0.0.1:${ports.api}`
  const appUrl = `http://localhost:${ports.metro}`

  await runDevelopmentStack({
    ports,
    apiHost: '127.0.0.1',
    corsOrigins: [appUrl, `http://127.0.0.1:${ports.metro}`],
    metroProcess: {
      name: 'app',
      command: `expo start --web --localhost --port ${ports.metro} dev`,
      env: {
        ...EXPO_CLI_ENVIRONMENT,
        EXPO_PUBLIC_API_URL: apiUrl,
        EXPO_PUBLIC_PUSH_RELAY_URL: getPushRelayUrl(ports.api),
        BROWSER: 'none',
      },
    },
    appUrl,
    apiUrl,
  })
})
