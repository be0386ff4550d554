import { spawnSync } from 'node:child_process'
import { once } from 'node:events'
import { connect, createServer } from 'node:net'

import { getStandInPorts } from './backend'
import { SERVER_DIRECTORY } from './paths'

const DEFAULT_REDIS_PORT = 6379

export function checkServerPackages(): void {
  const { error, status } = spawnSync('poetry', ['run', 'python', '-c', 'import aiosmtpd, flareline, gunicorn'], {
    cwd: SERVER_DIRECTORY,
  })
  if (error) {
    throw new Error('Poetry is not on PATH. Install Poetry 2 and Python 3.11 or newer.')
  }
  if (status !== 0) {
    throw new Error("The server's packages are not installed. Run: poetry --directory server install")
  }
}

export async function checkRedis(redisUrl: string): Promise<void> {
  const { host, hostname, port } = new URL(redisUrl)
  const socket = connect(Number(port || DEFAULT_REDIS_PORT), hostname)
  await once(socket, 'connect').catch(() => {
    throw new Error(`Redis is not reachable at ${host}. Start it, or set REDIS_URL.`)
  })
  socket.destroy()
}

export async function checkBackendPortsAreFree(apiPort: number, variableName: string): Promise<void> {
  for (const port of [apiPort, ...Object.values(getStandInPorts(apiPort))]) {
    await checkPortIsFree(port, variableName)
  }
}

export async function checkPortIsFree(port: number, variableName: string): Promise<void> {
  const server = createServer().listen(port, '127.0.0.1')
  await once(server, 'listening').catch(() => {
    throw new Error(`Port ${port} is not available. Stop the process that uses it, or set ${variableName}.`)
  })
  await once(server.close(), 'close')
}
