import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'

import type { ReportFilters } from '@/features/reports/reportFilters'
import type { Attachment, Report } from '@/services/api/types'

export type AuthStackParamList = {
  SignIn: { notice: string } | undefined
  ForgotPassword: { email: string }
  ResetPassword: { email: string }
  Register: undefined
  RegistrationSent: { email: string }
  ConfirmEmail: { email: string }
}

export type TabParamList = {
  MyReports: undefined
  Dashboard: undefined
  Incidents: { filters: ReportFilters } | undefined
  Requests: undefined
  Users: undefined
  Profile: undefined
}

export type AppStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined
  ReportDetail: { reportId: string }
  ImageViewer: { images: Attachment[]; initialIndex: number }
  PdfPreview: { report: Report }
  NotificationRoutes: undefined
  Overview: undefined
  Reply: { reportId: string; draftId?: string }
  UserEdit: { userId: string }
  NewReport: { draftId: string } | { lastLocation?: string }
  PostUpdate: { reportId: string }
}

export type AuthScreenProps<Name extends keyof AuthStackParamList> = NativeStackScreenProps<AuthStackParamList, Name>
export type AppScreenProps<Name extends keyof AppStackParamList> = NativeStackScreenProps<AppStackParamList, Name>
export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<AppStackParamList>
>

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- React Navigation reads this interface.
    interface RootParamList extends AppStackParamList {}
  }
}
