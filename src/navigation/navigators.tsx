import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ComponentType, ReactNode } from 'react'

import { ImageViewerScreen } from '@/features/attachments/screens/ImageViewerScreen'
import { ProfileScreen } from '@/features/profile/screens/ProfileScreen'
import { ReportDetailScreen } from '@/features/reports/screens/ReportDetailScreen'

import { TabBar } from './TabBar'
import type { AppStackParamList, TabParamList } from './types'
import { usePendingDestination } from './usePendingDestination'

export const Stack = createNativeStackNavigator<AppStackParamList>()
export const Tab = createBottomTabNavigator<TabParamList>()

/** A role's own tabs, followed by those that every role has. */
export function RoleTabs({ children }: { children: ReactNode }): ReactNode {
  usePendingDestination()
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {children}
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  )
}

/** A role's own screens, with those that every role has. */
export function RoleStack({ tabs, children }: { tabs: ComponentType; children: ReactNode }): ReactNode {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={tabs} />
      <Stack.Screen name="ReportDetail" component={ReportDetailScreen} />
      <Stack.Screen
        name="ImageViewer"
        component={ImageViewerScreen}
        options={{ animation: 'fade', fullScreenGestureEnabled: false }}
      />
      {children}
    </Stack.Navigator>
  )
}
