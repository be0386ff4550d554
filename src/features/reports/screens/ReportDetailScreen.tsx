import type { ReactNode } from 'react'

import { QueryPlaceholder } from '@/components/feedback/QueryPlaceholder'
import { StaleDataBanner } from '@/components/feedback/StaleDataBanner'
import { Button } from '@/components/ui/Button'
import { Screen } from '@/components/ui/Screen'
import { ScreenFooter } from '@/components/ui/ScreenFooter'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { useRefreshControl } from '@/components/ui/useRefreshControl'
import { isStaff } from '@/features/auth/roles'
import { useCurrentUser } from '@/features/auth/useCurrentUser'
import type { AppScreenProps } from '@/navigation/types'
import { POLLING_OPTIONS } from '@/services/api/polling'

import { ReportOverviewCard } from '../components/ReportOverviewCard'
import { TimelineCard } from '../components/TimelineCard'
import { useGetReportQuery } from '../reportsApi'

export function ReportDetailScreen({ navigation, route }: AppScreenProps<'ReportDetail'>): ReactNode {
  const { reportId } = route.params
  const user = useCurrentUser()
  const query = useGetReportQuery({ reportId }, POLLING_OPTIONS)
  const refreshControl = useRefreshControl(query.refetch)
  const report = query.currentData
  const footer = report && isStaff(user) && (
    <ScreenFooter>
      <Button
        label="Post update"
        icon="create-outline"
        onPress={() => navigation.navigate('PostUpdate', { reportId })}
      />
    </ScreenFooter>
  )
  return (
    <Screen title={report?.reference ?? 'Report'} onBack={() => navigation.goBack()} footer={footer}>
      <StaleDataBanner query={query} />
      <ScrollContent refreshControl={refreshControl}>
        {report ? (
          <>
            <ReportOverviewCard report={report} />
            <TimelineCard updates={report.updates} />
          </>
        ) : (
          <QueryPlaceholder query={query} errorTitle="Couldn’t load this report" />
        )}
      </ScrollContent>
    </Screen>
  )
}
