import type { ReactNode } from 'react'

import { NotificationRoutesScreen } from '@/features/routing/screens/NotificationRoutesScreen'
import { RegistrationRequestsScreen } from '@/features/users/screens/RegistrationRequestsScreen'
import { UserEditScreen } from '@/features/users/screens/UserEditScreen'
import { UserListScreen } from '@/features/users/screens/UserListScreen'
import { usePendingCount } from '@/features/users/useUserQueries'

import { RoleStack, RoleTabs, Stack, Tab } from './navigators'
import { staffStackScreens, staffTabScreens } from './staffScreens'

function AdminTabs(): ReactNode {
  const pendingCount = usePendingCount()
  return (
    <RoleTabs>
      {staffTabScreens}
      <Tab.Screen
        name="Requests"
        component={RegistrationRequestsScreen}
        options={{ tabBarBadge: pendingCount || undefined }}
      />
      <Tab.Screen name="Users" component={UserListScreen} />
    </RoleTabs>
  )
}

export function AdminNavigator(): ReactNode {
  return (
    <RoleStack tabs={AdminTabs}>
      {staffStackScreens}
      <Stack.Screen name="UserEdit" component={UserEditScreen} />
      <Stack.Screen name="NotificationRoutes" component={NotificationRoutesScreen} />
    </RoleStack>
  )
}
