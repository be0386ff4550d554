import { EventEmitter } from 'node:events'

import { io } from 'socket.io-client'

import { createLiveUpdates } from '@/services/api/liveUpdates'

jest.mock('socket.io-client', () => ({ io: jest.fn() }))

function connectSocket({ active = false, apiUrl = 'https://api.flareline.test' } = {}) {
  const socket = Object.assign(new EventEmitter(), { active, connect: jest.fn(), disconnect: jest.fn() })
  // The stand-in has only the members of Socket that the app uses.
  jest.mocked(io).mockReturnValue(socket as never)
  const onRejected = jest.fn(() => new Promise(() => {}))
  const disconnect = createLiveUpdates(apiUrl).connect({
    getAccessToken: jest.fn(),
    onRejected,
    onConnected: jest.fn(),
    onNotification: jest.fn(),
    onReportChanged: jest.fn(),
  })
  return { socket, onRejected, disconnect }
}

it('keeps the path prefix of the API address', () => {
  connectSocket({ apiUrl: 'https://flareline.test/api/' })

  expect(io).toHaveBeenCalledWith('https://flareline.test', expect.objectContaining({ path: '/api/socket.io' }))
})

it.each(['connect_error', 'disconnect'])('retries after a server %s, even if the session check stalls', (eventName) => {
  const { socket, onRejected } = connectSocket()

  socket.emit(eventName)
  jest.runOnlyPendingTimers()

  expect(onRejected).toHaveBeenCalledTimes(1)
  expect(socket.connect).toHaveBeenCalledTimes(1)
})

it('does not treat a network failure as a rejection', () => {
  const { socket, onRejected } = connectSocket({ active: true })

  socket.emit('connect_error')

  expect(onRejected).not.toHaveBeenCalled()
})

it('cancels a pending retry on disconnect', () => {
  const { socket, disconnect } = connectSocket()
  socket.emit('connect_error')

  disconnect()
  jest.runOnlyPendingTimers()

  expect(socket.connect).not.toHaveBeenCalled()
})
