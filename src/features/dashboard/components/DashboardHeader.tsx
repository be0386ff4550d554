import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Pill } from '@/components/ui/Pill'
import { SectionTitle } from '@/components/ui/SectionTitle'
import { TextButton } from '@/components/ui/TextButton'
import type { ReportFilters } from '@/features/reports/reportFilters'
import type { DashboardCounts } from '@/services/api/types'

import { CountTiles } from './CountTiles'
import { UnacknowledgedBanner } from './UnacknowledgedBanner'

export function DashboardHeader({
  counts,
  isLive,
}: {
  counts: DashboardCounts | undefined
  isLive: boolean
}): ReactNode {
  const navigation = useNavigation()

  function openIncidents(filters: ReportFilters): void {
    navigation.navigate('Tabs', { screen: 'Incidents', params: { filters } })
  }

  return (
    <View className="gap-3">
      {counts && <UnacknowledgedBanner counts={counts} onPress={() => openIncidents({ isUnacknowledged: true })} />}
      <CountTiles counts={counts} onPress={(status) => openIncidents({ status })} />
      <View className="-my-2 flex-row items-center">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <SectionTitle title="Latest incidents" />
          {isLive && <Pill label="Live" icon="radio-button-on" tone="success" />}
        </View>
        <TextButton label="See all" onPress={() => openIncidents({})} />
      </View>
    </View>
  )
}
