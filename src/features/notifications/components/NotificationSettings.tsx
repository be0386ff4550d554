import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { Switch } from 'react-native'

import { ErrorBanner } from '@/components/feedback/ErrorBanner'
import { OPEN_SETTINGS_ACTION } from '@/components/feedback/openSettingsAction'
import { Banner } from '@/components/ui/Banner'
import { DetailRow } from '@/components/ui/DetailRow'
import { RowGroup } from '@/components/ui/RowGroup'
import { useCurrentUser } from '@/features/auth/useCurrentUser'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { generatedApi } from '@/services/api/generated'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { useColors } from '@/theme/useColors'

import { selectPushStatus, type PushStatus } from '../notificationsSlice'
import { setPushEnabled } from '../pushRegistration'

const WARNINGS: Partial<Record<PushStatus, string>> = {
  denied: 'Notifications are off in your device settings.',
  unavailable: 'This device couldn’t register for notifications. Flareline will keep trying.',
  turningOn: 'The server hasn’t confirmed this device yet. Flareline will try again when it can connect.',
  turningOff: 'Notifications will stop once Flareline can reach the server.',
}

export function NotificationSettings(): ReactNode {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const colors = useColors()
  const { role } = useCurrentUser()
  const status = useAppSelector(selectPushStatus)
  const toggle = useAsyncAction((isEnabled: boolean) => dispatch(setPushEnabled(isEnabled)))
  const [sendTestNotification] = generatedApi.useSendTestNotificationMutation()
  const test = useAsyncAction(() => sendTestNotification().unwrap())
  const isOn = status === 'on' || status === 'turningOn'
  const warning = toggle.isRunning ? undefined : WARNINGS[status]

  const pushSwitch = (
    <Switch
      aria-label="Notifications"
      value={isOn}
      onValueChange={toggle.run}
      trackColor={{ false: colors.borderStrong, true: colors.switchOn }}
      thumbColor={colors.onBrand}
    />
  )

  return (
    <>
      <RowGroup>
        <DetailRow
          icon="notifications-outline"
          label="Notifications"
          value={isOn ? 'On' : 'Off'}
          trailing={pushSwitch}
        />
        {status === 'on' && (
          <DetailRow
            icon="paper-plane-outline"
            label="Send a test notification"
            value={test.isRunning ? 'Sending…' : undefined}
            onPress={test.run}
          />
        )}
        {role === 'admin' && (
          <DetailRow
            icon="git-branch-outline"
            label="Notification routing"
            onPress={() => navigation.navigate('NotificationRoutes')}
          />
        )}
      </RowGroup>
      {warning !== undefined && (
        <Banner
          isAnnounced
          tone="warning"
          icon="notifications-off"
          message={warning}
          action={status === 'denied' ? OPEN_SETTINGS_ACTION : undefined}
        />
      )}
      <ErrorBanner error={toggle.error ?? test.error} />
    </>
  )
}
