import type { Connectivity } from '@/services/device/connectivity'

export const browserConnectivity: Connectivity = {
  subscribe(listener) {
    const notifyListener = (): void => listener(navigator.onLine)
    const controller = new AbortController()
    window.addEventListener('online', notifyListener, { signal: controller.signal })
    window.addEventListener('offline', notifyListener, { signal: controller.signal })
    notifyListener()
    return () => controller.abort()
  },
}
