import type { ReactNode } from 'react'
import { shallowEqual } from 'react-redux'

import { PagedList } from '@/components/feedback/PagedList'
import { FloatingButton } from '@/components/ui/FloatingButton'
import { StateMessage } from '@/components/ui/StateMessage'
import { HomeScreenLayout } from '@/features/auth/components/HomeScreenLayout'
import { useCurrentUser } from '@/features/auth/useCurrentUser'
import { selectUnsentDraftIds } from '@/features/drafts/draftsSlice'
import type { TabScreenProps } from '@/navigation/types'
import { useAppSelector } from '@/store/hooks'

import { DraftCards } from '../components/DraftCards'
import { ReportSplitView } from '../components/ReportSplitView'
import { useReportList } from '../useReportQueries'

const FLOATING_BUTTON_CLEARANCE = 76

export function MyReportsScreen({ navigation }: TabScreenProps<'MyReports'>): ReactNode {
  const { companyName } = useCurrentUser()
  const query = useReportList({})
  const lastLocation = query.currentData?.pages[0]?.items[0]?.location
  const draftIds = useAppSelector((state) => selectUnsentDraftIds(state), shallowEqual)
  return (
    <ReportSplitView>
      {(renderCard) => (
        <HomeScreenLayout title="My Reports" overline={companyName}>
          <PagedList
            query={query}
            header={draftIds.length > 0 ? <DraftCards draftIds={draftIds} /> : undefined}
            renderItem={renderCard}
            errorTitle="Couldn’t load your reports"
            emptyState={
              draftIds.length === 0 && (
                <StateMessage icon="document-text-outline" title="No reports yet — tap + to file one." />
              )
            }
            bottomInset={FLOATING_BUTTON_CLEARANCE}
          />
          <FloatingButton label="New report" onPress={() => navigation.navigate('NewReport', { lastLocation })} />
        </HomeScreenLayout>
      )}
    </ReportSplitView>
  )
}
