import type { ReactNode } from 'react'

import { RegistrationRequestsScreen } from '@/features/users/screens/RegistrationRequestsScreen'
import { UserEditScreen } from '@/features/users/screens/UserEditScreen'
import { UserListScreen } from '@/features/users/screens/UserListScreen'

import { RoleStack, RoleTabs, Stack, Tab } from './navigators'
import { staffStackScreens, staffTabScreens } from './staffScreens'

function AdminTabs(): ReactNode {
  return (
    <RoleTabs>
      {staffTabScreens}
      <Tab.Screen name="Requests" component={RegistrationRequestsScreen} />
      <Tab.Screen name="Users" component={UserListScreen} />
    </RoleTabs>
  )
}

export function AdminNavigator(): ReactNode {
  return (
    <RoleStack tabs={AdminTabs}>
      {staffStackScreens}
      <Stack.Screen name="UserEdit" component={UserEditScreen} />
    </RoleStack>
  )
}
