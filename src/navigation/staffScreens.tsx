import { DashboardScreen } from '@/features/dashboard/screens/DashboardScreen'
import { PostUpdateScreen } from '@/features/reports/screens/PostUpdateScreen'

import { Stack, Tab } from './navigators'

export const staffTabScreens = (
  <Tab.Group>
    <Tab.Screen name="Dashboard" component={DashboardScreen} />
  </Tab.Group>
)

export const staffStackScreens = (
  <Stack.Group>
    <Stack.Screen name="PostUpdate" component={PostUpdateScreen} />
  </Stack.Group>
)
