import { NavigationContainer } from '@react-navigation/native'
import { hide as hideSplashScreen } from 'expo-splash-screen'
import type { ReactNode } from 'react'

import { selectIsRestoring, selectUser } from '@/features/auth/sessionSlice'
import { CurrentUserContext } from '@/features/auth/useCurrentUser'
import { NotificationHost } from '@/features/notifications/components/NotificationHost'
import { useAppSelector } from '@/store/hooks'
import { useNavigationTheme } from '@/theme/useNavigationTheme'

import { AdminNavigator } from './AdminNavigator'
import { AuthNavigator } from './AuthNavigator'
import { MonitorNavigator } from './MonitorNavigator'
import { SupplierNavigator } from './SupplierNavigator'

const NAVIGATORS_BY_ROLE = { supplier: SupplierNavigator, monitor: MonitorNavigator, admin: AdminNavigator }

export function RootNavigator(): ReactNode {
  const theme = useNavigationTheme()
  const isRestoring = useAppSelector(selectIsRestoring)
  const user = useAppSelector(selectUser)
  if (isRestoring) return null

  const Navigator = user?.role ? NAVIGATORS_BY_ROLE[user.role] : AuthNavigator
  return (
    <CurrentUserContext value={user}>
      {/* The key discards the navigation history when the role changes. */}
      <NavigationContainer key={user?.role} theme={theme} onReady={hideSplashScreen}>
        <Navigator />
      </NavigationContainer>
      {user && <NotificationHost />}
    </CurrentUserContext>
  )
}
