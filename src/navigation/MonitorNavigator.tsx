import type { ReactNode } from 'react'

import { RoleStack, RoleTabs } from './navigators'
import { staffStackScreens, staffTabScreens } from './staffScreens'

function MonitorTabs(): ReactNode {
  return <RoleTabs>{staffTabScreens}</RoleTabs>
}

export function MonitorNavigator(): ReactNode {
  return <RoleStack tabs={MonitorTabs}>{staffStackScreens}</RoleStack>
}
