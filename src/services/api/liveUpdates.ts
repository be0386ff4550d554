import { io } from 'socket.io-client'

import type { NotificationPayload } from './generated'

const REJECTION_RETRY_DELAY_MS = 2000

export type LiveHandlers = {
  getAccessToken: () => string | undefined
  /** The server refused or closed the connection. It is retried until this has renewed or ended the session. */
  onRejected: () => void
  onConnected: () => void
  onNotification: (payload: NotificationPayload) => void
  onReportChanged: (event: { reportId: string }) => void
}

export type LiveUpdates = {
  /** Stays connected until the returned function is called. */
  connect: (handlers: LiveHandlers) => () => void
}

export function createLiveUpdates(apiUrl: string): LiveUpdates {
  const { origin, pathname } = new URL(apiUrl)
  return {
    connect(handlers) {
      let isClosed = false
      const socket = io(origin, {
        path: `${pathname.replace(/\/$/, '')}/socket.io`,
        transports: ['websocket'],
        forceNew: true,
        auth: (sendCredentials) => sendCredentials({ token: handlers.getAccessToken() }),
      })

      function recoverFromRejection(): void {
        // After a network failure the socket stays active and reconnects by itself.
        if (isClosed || socket.active) return
        handlers.onRejected()
        setTimeout(() => {
          if (!isClosed) socket.connect()
        }, REJECTION_RETRY_DELAY_MS)
      }

      socket.on('connect', handlers.onConnected)
      socket.on('connect_error', recoverFromRejection)
      socket.on('disconnect', recoverFromRejection)
      socket.on('notification', handlers.onNotification)
      socket.on('report_changed', handlers.onReportChanged)

      return () => {
        isClosed = true
        socket.disconnect()
      }
    },
  }
}
