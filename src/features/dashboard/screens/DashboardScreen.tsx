import { format } from 'date-fns/format'
import type { ReactNode } from 'react'

import { QueryList } from '@/components/feedback/QueryList'
import { IconButton } from '@/components/ui/IconButton'
import { HomeScreenLayout } from '@/features/auth/components/HomeScreenLayout'
import { INCIDENT_LOAD_ERROR, NO_INCIDENTS_STATE } from '@/features/incidents/incidentListStates'
import { useOfflineCache } from '@/features/offline/useOfflineCache'
import { ReportSplitView } from '@/features/reports/components/ReportSplitView'
import { useNow } from '@/hooks/useNow'
import type { TabScreenProps } from '@/navigation/types'
import { POLLING_OPTIONS } from '@/services/api/polling'
import { selectIsOnline } from '@/store/connectivitySlice'
import { useAppSelector } from '@/store/hooks'

import { DashboardHeader } from '../components/DashboardHeader'
import { dashboardApi } from '../dashboardApi'

export function DashboardScreen({ navigation }: TabScreenProps<'Dashboard'>): ReactNode {
  const now = useNow()
  const query = useOfflineCache('dashboard', dashboardApi.useGetDashboardQuery(undefined, POLLING_OPTIONS))
  const isLive = useAppSelector(selectIsOnline) && query.isSuccess && query.error === undefined
  // On a small screen, tiles without counts would push the error out of view.
  const hasLoadFailed = query.currentData === undefined && query.error !== undefined
  const overviewButton = (
    <IconButton icon="stats-chart" label="Overview" color="onBrand" onPress={() => navigation.navigate('Overview')} />
  )
  return (
    <ReportSplitView>
      {(renderCard) => (
        <HomeScreenLayout title="Dashboard" overline={format(now, 'EEEE d MMMM')} action={overviewButton}>
          <QueryList
            query={query}
            items={query.currentData?.latestReports}
            header={hasLoadFailed ? undefined : <DashboardHeader counts={query.currentData?.counts} isLive={isLive} />}
            renderItem={renderCard}
            emptyState={NO_INCIDENTS_STATE}
            {...INCIDENT_LOAD_ERROR}
          />
        </HomeScreenLayout>
      )}
    </ReportSplitView>
  )
}
