import type { ReactNode } from 'react'

import type { AppScreenProps } from '@/navigation/types'

import { ReportDetail } from '../components/ReportDetail'

export function ReportDetailScreen({ navigation, route }: AppScreenProps<'ReportDetail'>): ReactNode {
  const { reportId } = route.params
  return <ReportDetail key={reportId} reportId={reportId} onBack={() => navigation.goBack()} />
}
