import { DashboardScreen } from '@/features/dashboard/screens/DashboardScreen'
import { OverviewScreen } from '@/features/dashboard/screens/OverviewScreen'
import { IncidentListScreen } from '@/features/incidents/screens/IncidentListScreen'
import { PdfPreviewScreen } from '@/features/pdf/screens/PdfPreviewScreen'
import { PostUpdateScreen } from '@/features/reports/screens/PostUpdateScreen'

import { Stack, Tab } from './navigators'

export const staffTabScreens = (
  <Tab.Group>
    <Tab.Screen name="Dashboard" component={DashboardScreen} />
    <Tab.Screen name="Incidents" component={IncidentListScreen} />
  </Tab.Group>
)

export const staffStackScreens = (
  <Stack.Group>
    <Stack.Screen name="PostUpdate" component={PostUpdateScreen} />
    <Stack.Screen name="PdfPreview" component={PdfPreviewScreen} />
    <Stack.Screen name="Overview" component={OverviewScreen} />
  </Stack.Group>
)
