import type { ReactNode } from 'react'

import { MyReportsScreen } from '@/features/reports/screens/MyReportsScreen'
import { NewReportScreen } from '@/features/reports/screens/NewReportScreen'
import { ReplyScreen } from '@/features/reports/screens/ReplyScreen'

import { RoleStack, RoleTabs, Stack, Tab } from './navigators'

function SupplierTabs(): ReactNode {
  return (
    <RoleTabs>
      <Tab.Screen name="MyReports" component={MyReportsScreen} options={{ title: 'My Reports' }} />
    </RoleTabs>
  )
}

export function SupplierNavigator(): ReactNode {
  return (
    <RoleStack tabs={SupplierTabs}>
      <Stack.Screen name="NewReport" component={NewReportScreen} />
      <Stack.Screen name="Reply" component={ReplyScreen} />
    </RoleStack>
  )
}
