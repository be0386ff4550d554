import { createFakePush, type FakePush } from '../fakePush'

const TOKEN_KEY = 'fakePush.token'

declare global {
  interface Window {
    /** Lets end-to-end tests and the browser console inspect and tap pushes. */
    fakePush: FakePush
  }
}

/** Returns a fakePush that receives what the server sends to this browser through the stand-in relay. */
export function connectBrowserPush(): FakePush {
  const token = localStorage.getItem(TOKEN_KEY) ?? crypto.randomUUID()
  localStorage.setItem(TOKEN_KEY, token)
  window.fakePush = createFakePush(token)

  const relayEvents = new EventSource(`${process.env.EXPO_PUBLIC_PUSH_RELAY_URL}/devices/${token}/events`)
  relayEvents.addEventListener('message', ({ data }) => window.fakePush.triggerReceive(JSON.parse(data)))
  return window.fakePush
}
