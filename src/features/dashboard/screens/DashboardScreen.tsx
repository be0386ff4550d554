import { format } from 'date-fns/format'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { QueryList } from '@/components/feedback/QueryList'
import { Pill } from '@/components/ui/Pill'
import { SectionTitle } from '@/components/ui/SectionTitle'
import { StateMessage } from '@/components/ui/StateMessage'
import { HomeScreenLayout } from '@/features/auth/components/HomeScreenLayout'
import { ReportCard } from '@/features/reports/components/ReportCard'
import { useNow } from '@/hooks/useNow'
import type { TabScreenProps } from '@/navigation/types'
import { POLLING_OPTIONS } from '@/services/api/polling'
import { selectIsOnline } from '@/store/connectivitySlice'
import { useAppSelector } from '@/store/hooks'

import { CountTiles } from '../components/CountTiles'
import { useGetDashboardQuery } from '../dashboardApi'

export function DashboardScreen({ navigation }: TabScreenProps<'Dashboard'>): ReactNode {
  const now = useNow()
  const query = useGetDashboardQuery(undefined, POLLING_OPTIONS)
  const isLive = useAppSelector(selectIsOnline) && query.isSuccess && query.error === undefined

  const header = (
    <View className="gap-2">
      <CountTiles counts={query.currentData?.counts} />
      <View className="-mb-2 min-h-11 flex-row flex-wrap items-center gap-x-2">
        <SectionTitle title="Latest incidents" />
        {isLive && <Pill label="Live" icon="radio-button-on" tone="success" />}
      </View>
    </View>
  )

  return (
    <HomeScreenLayout title="Dashboard" overline={format(now, 'EEEE d MMMM')}>
      <QueryList
        query={query}
        items={query.currentData?.latestReports}
        header={header}
        renderItem={(report) => (
          <ReportCard report={report} onPress={(reportId) => navigation.navigate('ReportDetail', { reportId })} />
        )}
        errorTitle="Couldn’t load incidents"
        errorNote="There may be incidents that you can’t see yet."
        emptyState={
          <StateMessage
            icon="shield-checkmark-outline"
            tone="success"
            title="No incidents reported"
            message="New reports appear here by themselves."
          />
        }
      />
    </HomeScreenLayout>
  )
}
