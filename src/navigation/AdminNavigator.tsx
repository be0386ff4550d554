import type { ReactNode } from 'react'

import { RegistrationRequestsScreen } from '@/features/users/screens/RegistrationRequestsScreen'

import { RoleStack, RoleTabs, Tab } from './navigators'
import { staffStackScreens, staffTabScreens } from './staffScreens'

function AdminTabs(): ReactNode {
  return (
    <RoleTabs>
      {staffTabScreens}
      <Tab.Screen name="Requests" component={RegistrationRequestsScreen} />
    </RoleTabs>
  )
}

export function AdminNavigator(): ReactNode {
  return <RoleStack tabs={AdminTabs}>{staffStackScreens}</RoleStack>
}
