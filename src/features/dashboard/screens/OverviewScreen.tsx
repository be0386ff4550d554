import type { ReactNode } from 'react'

import { QueryPlaceholder } from '@/components/feedback/QueryPlaceholder'
import { StaleDataBanner } from '@/components/feedback/StaleDataBanner'
import { Screen } from '@/components/ui/Screen'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { useOfflineCache } from '@/features/offline/useOfflineCache'
import type { AppScreenProps } from '@/navigation/types'
import { getTimeZone } from '@/utils/time'

import { OverviewContent } from '../components/OverviewContent'
import { OverviewSkeleton } from '../components/OverviewSkeleton'
import { dashboardApi } from '../dashboardApi'

export function OverviewScreen({ navigation }: AppScreenProps<'Overview'>): ReactNode {
  const query = useOfflineCache('overview', dashboardApi.useGetOverviewQuery({ timeZone: getTimeZone() }))
  const overview = query.currentData
  return (
    <Screen title="Overview" overline="Last 12 weeks" onBack={() => navigation.goBack()}>
      <StaleDataBanner query={query} />
      <ScrollContent>
        {overview ? (
          <OverviewContent overview={overview} />
        ) : (
          <QueryPlaceholder query={query} skeleton={<OverviewSkeleton />} errorTitle="Couldn’t load the overview" />
        )}
      </ScrollContent>
    </Screen>
  )
}
