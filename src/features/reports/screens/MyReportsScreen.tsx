import type { ReactNode } from 'react'

import { PagedList } from '@/components/feedback/PagedList'
import { FloatingButton } from '@/components/ui/FloatingButton'
import { StateMessage } from '@/components/ui/StateMessage'
import { HomeScreenLayout } from '@/features/auth/components/HomeScreenLayout'
import { useCurrentUser } from '@/features/auth/useCurrentUser'
import type { TabScreenProps } from '@/navigation/types'
import { POLLING_OPTIONS } from '@/services/api/polling'

import { ReportCard } from '../components/ReportCard'
import { useListReportPagesInfiniteQuery } from '../reportsApi'

const FLOATING_BUTTON_CLEARANCE = 76

export function MyReportsScreen({ navigation }: TabScreenProps<'MyReports'>): ReactNode {
  const { companyName } = useCurrentUser()
  const query = useListReportPagesInfiniteQuery({}, POLLING_OPTIONS)
  return (
    <HomeScreenLayout title="My Reports" overline={companyName}>
      <PagedList
        query={query}
        renderItem={(report) => (
          <ReportCard report={report} onPress={(reportId) => navigation.navigate('ReportDetail', { reportId })} />
        )}
        errorTitle="Couldn’t load your reports"
        emptyState={<StateMessage icon="document-text-outline" title="No reports yet — tap + to file one." />}
        bottomInset={FLOATING_BUTTON_CLEARANCE}
      />
      <FloatingButton label="New report" onPress={() => navigation.navigate('NewReport')} />
    </HomeScreenLayout>
  )
}
