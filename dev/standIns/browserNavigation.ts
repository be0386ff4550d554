import type { BackButton } from '@/services/device/backButton'
import type { Links } from '@/services/device/links'

/** The preview's `/reports/:id` stands for `flareline://reports/:id`. */
export const browserLinks: Links = {
  subscribe(listener) {
    listener(`flareline:/${location.pathname}`)
    history.replaceState(null, '', '/')
    return () => undefined
  },
  // The preview acts as a tablet without a dialer.
  openUrl: (url) => Promise.reject(new Error(`No app handles url=${url}`)),
}

/** The Escape key stands for Android's back button. */
export const browserBackButton: BackButton = {
  intercept(listener) {
    const controller = new AbortController()
    window.addEventListener('keyup', ({ key }) => key === 'Escape' && listener(), { signal: controller.signal })
    return () => controller.abort()
  },
}
