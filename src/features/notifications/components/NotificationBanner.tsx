import { useEffect, type ReactNode } from 'react'
import { AccessibilityInfo, Pressable, Text, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { IconBadge } from '@/components/ui/IconBadge'
import { IconButton } from '@/components/ui/IconButton'
import type { NotificationPayload } from '@/services/api/generated'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { SHADOWS } from '@/theme/tokens'
import { useWindowLayout } from '@/theme/useWindowLayout'

import {
  allBannersDismissed,
  bannerDismissed,
  isUrgentNotification,
  selectQueuedBannerCount,
} from '../notificationsSlice'
import { openNotification } from '../notificationThunks'

const DISPLAY_DURATION_MS = 8000

/** An urgent banner stays until it is opened or dismissed. */
export function NotificationBanner({ payload }: { payload: NotificationPayload }): ReactNode {
  const dispatch = useAppDispatch()
  const insets = useSafeAreaInsets()
  const { isNarrow } = useWindowLayout()
  const queuedCount = useAppSelector(selectQueuedBannerCount)
  const isUrgent = isUrgentNotification(payload)

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${payload.title}. ${payload.body}`)
    if (isUrgent) return
    const timeout = setTimeout(() => dispatch(bannerDismissed(payload.id)), DISPLAY_DURATION_MS)
    return () => clearTimeout(timeout)
  }, [dispatch, isUrgent, payload])

  return (
    <View className="absolute w-full max-w-md self-center px-3" style={{ top: insets.top + 6 }}>
      <View
        className="flex-row items-center rounded-2xl border border-borderStrong bg-surface pr-1"
        style={SHADOWS.overlay}
      >
        <Pressable
          role="button"
          aria-label={`Notification: ${payload.title}. ${payload.body}`}
          onPress={() => dispatch(openNotification(payload))}
          className="flex-1 flex-row items-center gap-3 py-2.5 pl-3 active:opacity-50"
        >
          {!isNarrow && <IconBadge icon="notifications" tone={isUrgent ? 'error' : 'info'} size={40} />}
          <View className="flex-1">
            <Text numberOfLines={2} className="text-body font-bold text-textPrimary">
              {payload.title}
            </Text>
            <Text numberOfLines={2} className="text-secondary text-textSecondary">
              {payload.body}
            </Text>
          </View>
          {queuedCount > 0 && <Text className="text-caption font-bold text-brandText">+{queuedCount}</Text>}
        </Pressable>
        <IconButton
          icon="close"
          label={queuedCount > 0 ? 'Dismiss all notifications' : 'Dismiss notification'}
          onPress={() => dispatch(allBannersDismissed())}
        />
      </View>
    </View>
  )
}
