export const DATABASE_URL = process.env.DATABASE_URL || 'postgresql://localhost:5432/flareline_dev'
export const REDIS_URL = process.env.REDIS_URL || 'redis://localhost:6379/0'

const POLYFILL_PATH = require.resolve('./node20Polyfill')

/** Lets Expo CLI run on Node 20 and without internet access. Headless mode skips the DevTools download. */
export const EXPO_CLI_ENVIRONMENT = {
  EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_NO_TELEMETRY: '1',
  NODE_OPTIONS: `${process.env.NODE_OPTIONS ?? ''} --require ${JSON.stringify(POLYFILL_PATH)}`,
}

export function readPort(variableName: string, defaultPort: number): number {
  const value = process.env[variableName] || defaultPort
  const port = Number(value)
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`${variableName}=${value} is not a port number.`)
  }
  return port
}
