import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { StateMessage } from '@/components/ui/StateMessage'
import type { OverviewResponse } from '@/services/api/generated'
import { useWindowLayout } from '@/theme/useWindowLayout'
import { formatDuration } from '@/utils/time'

import { WeeklyIncidentsCard } from './WeeklyIncidentsCard'
import { countIncidents } from '../overviewWeeks'

export function OverviewContent({ overview }: { overview: OverviewResponse }): ReactNode {
  if (overview.weeks.every((week) => countIncidents(week) === 0)) {
    return (
      <StateMessage
        icon="stats-chart-outline"
        title="No incidents in the last 12 weeks"
        message="Weekly numbers and response times appear here after the next report."
      />
    )
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <MedianCard label="Median time to acknowledge" seconds={overview.medianSecondsToAcknowledge} />
        <MedianCard label="Median time to close" seconds={overview.medianSecondsToClose} />
      </View>
      <WeeklyIncidentsCard weeks={overview.weeks} />
    </>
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
