// `npm run dev:phone`: the backend and the production entry, reachable from the local network.
import { networkInterfaces } from 'node:os'

import { readPorts, runDevelopmentStack } from './developmentStack'
import { EXPO_CLI_ENVIRONMENT } from './environment'
import { runScript } from './processes'

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)
  if (!lanInterface) {
    throw new Error("No local network address was found. Join the phone's network, or set LAN_ADDRESS.")
  }
  return lanInterface.address
}

runScript(async () => {
  const ports = readPorts()
  const lanAddress = process.env.LAN_ADDRESS || findLanAddress()
  const apiUrl = `http://${lanAddress}:${ports.api}`

  await runDevelopmentStack({
    ports,
    apiHost: '0.0.0.0',
    corsOrigins: [],
    metroProcess: {
      name: 'app',
      command: `expo start --lan --port ${ports.metro}`,
      env: {
        ...EXPO_CLI_ENVIRONMENT,
        EXPO_PUBLIC_API_URL: apiUrl,
        REACT_NATIVE_PACKAGER_HOSTNAME: lanAddress,
        EXPO_UNSTABLE_HEADLESS: '0',
      },
      // Expo prints its QR code and reads keys only when it is attached to the terminal and not headless.
      raw: true,
    },
    appUrl: `exp://${lanAddress}:${ports.metro}`,
    apiUrl,
  })
})
