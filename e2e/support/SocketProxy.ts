import { expect, type Page, type WebSocketRoute } from '@playwright/test'

import { API_URL } from './config'

// The Socket.IO packet that carries the client's credentials, and the server's acceptance of them.
const CONNECT_PACKET_PREFIX = '40'
const INVALID_TOKEN = 'invalid'

/** Forwards the app's socket to the real server. */
export class SocketProxy {
  private connectionCount = 0
  private latestAttempt?: { socket: WebSocketRoute; token: string }
  private expiredToken?: string

  constructor(private readonly page: Page) {}

  async install(): Promise<void> {
    await this.page.routeWebSocket(/socket\.io/, (socket) => {
      const server = socket.connectToServer()
      socket.onMessage((message) => {
        const packet = String(message)
        if (!packet.startsWith(CONNECT_PACKET_PREFIX)) return server.send(message)
        const { token } = JSON.parse(packet.slice(CONNECT_PACKET_PREFIX.length))
        this.latestAttempt = { socket, token }
        server.send(token === this.expiredToken ? packet.replace(token, INVALID_TOKEN) : packet)
      })
      server.onMessage((message) => {
        if (String(message).startsWith(CONNECT_PACKET_PREFIX)) this.connectionCount += 1
        socket.send(message)
      })
    })
    // A WebSocket route applies from the next page load.
    await this.page.reload()
  }

  async waitForConnectionCount(expectedCount: number): Promise<void> {
    await expect.poll(() => this.connectionCount).toBe(expectedCount)
  }

  /** Drops the connection, and makes the server refuse its access token on sockets and HTTP requests. */
  async expireAccessToken(): Promise<void> {
    this.expiredToken = this.latestAttempt?.token
    await this.page.route(`${API_URL}/**`, (route) => {
      const headers = route.request().headers()
      if (headers.authorization === `Bearer ${this.expiredToken}`) headers.authorization = `Bearer ${INVALID_TOKEN}`
      return route.continue({ headers })
    })
    await this.latestAttempt?.socket.close()
  }
}
