import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { QueryPlaceholder } from '@/components/feedback/QueryPlaceholder'
import { StaleDataBanner } from '@/components/feedback/StaleDataBanner'
import { Card } from '@/components/ui/Card'
import { Screen } from '@/components/ui/Screen'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { useOfflineCache } from '@/features/offline/useOfflineCache'
import type { AppScreenProps } from '@/navigation/types'
import { useWindowLayout } from '@/theme/useWindowLayout'
import { formatDuration, getTimeZone } from '@/utils/time'

import { WeeklyIncidentsCard } from '../components/WeeklyIncidentsCard'
import { dashboardApi } from '../dashboardApi'

export function OverviewScreen({ navigation }: AppScreenProps<'Overview'>): ReactNode {
  const query = useOfflineCache('overview', dashboardApi.useGetOverviewQuery({ timeZone: getTimeZone() }))
  const overview = query.currentData
  return (
    <Screen title="Overview" overline="Last 12 weeks" onBack={() => navigation.goBack()}>
      <StaleDataBanner query={query} />
      <ScrollContent>
        {overview ? (
          <>
            <View className="flex-row flex-wrap gap-3">
              <MedianCard label="Median time to acknowledge" seconds={overview.medianSecondsToAcknowledge} />
              <MedianCard label="Median time to close" seconds={overview.medianSecondsToClose} />
            </View>
            <WeeklyIncidentsCard weeks={overview.weeks} />
          </>
        ) : (
          <QueryPlaceholder query={query} errorTitle="Couldn’t load the overview" />
        )}
      </ScrollContent>
    </Screen>
  )
}

function MedianCard({ label, seconds }: { label: string; seconds: number | null }): ReactNode {
  const { isNarrow } = useWindowLayout()
  return (
    <Card className={isNarrow ? 'w-full' : 'flex-1'}>
      <View accessible>
        <Text className="text-count font-bold text-textPrimary">
          {seconds === null ? '–' : formatDuration(seconds)}
        </Text>
        <Text className="text-caption font-medium text-textMuted">{label}</Text>
      </View>
    </Card>
  )
}
