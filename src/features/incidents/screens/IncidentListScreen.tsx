import type { ReactNode } from 'react'

import { PagedList } from '@/components/feedback/PagedList'
import { NoMatches } from '@/components/filters/NoMatches'
import { Screen } from '@/components/ui/Screen'
import { ReportSplitView } from '@/features/reports/components/ReportSplitView'
import type { ReportFilters } from '@/features/reports/reportFilters'
import { useReportList } from '@/features/reports/useReportQueries'
import type { TabScreenProps } from '@/navigation/types'

import { ExportButton } from '../components/ExportButton'
import { IncidentFilterBar } from '../components/IncidentFilterBar'
import { INCIDENT_LOAD_ERROR, NO_INCIDENTS_STATE } from '../incidentListStates'

export function IncidentListScreen({ navigation, route }: TabScreenProps<'Incidents'>): ReactNode {
  // The filters are route parameters, so that the Dashboard can set them.
  const filters = route.params?.filters ?? {}
  const setFilters = (newFilters: ReportFilters): void => navigation.setParams({ filters: newFilters })
  const hasFilters = Object.values(filters).some(Boolean)
  const query = useReportList(filters)
  return (
    <ReportSplitView filters={route.params?.filters}>
      {(renderCard) => (
        <Screen title="Incidents" trailing={<ExportButton filters={filters} />}>
          <IncidentFilterBar filters={filters} onChange={setFilters} />
          <PagedList
            key={JSON.stringify(filters)}
            query={query}
            renderItem={renderCard}
            emptyState={hasFilters ? <NoMatches onClear={() => setFilters({})} /> : NO_INCIDENTS_STATE}
            topInset={6}
            {...INCIDENT_LOAD_ERROR}
          />
        </Screen>
      )}
    </ReportSplitView>
  )
}
