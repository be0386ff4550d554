import { useEffect } from 'react'
import { AccessibilityInfo, Platform } from 'react-native'

/** Has VoiceOver read `message` when it appears or changes. iOS ignores `aria-live`, which serves TalkBack. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message === null || Platform.OS !== 'ios') return
    // Without the queue, each error of a form would interrupt the previous one.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true })
  }, [message])
}
