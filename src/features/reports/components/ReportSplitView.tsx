import { useNavigation } from '@react-navigation/native'
import { useCallback, type ReactNode } from 'react'

import { SplitView, useSelection } from '@/components/ui/SplitView'
import type { ReportSummary } from '@/services/api/types'

import { ReportCard } from './ReportCard'
import { ReportDetail } from './ReportDetail'
import type { ReportFilters } from '../reportFilters'

type Props = {
  /** Compared by reference. See `useSelection`. */
  filters?: ReportFilters
  /** Renders the list. A card from `renderCard` opens its report in the way that suits the window. */
  children: (renderCard: (report: ReportSummary) => ReactNode) => ReactNode
}

export function ReportSplitView({ filters, children }: Props): ReactNode {
  const navigation = useNavigation()
  const selection = useSelection(
    useCallback((reportId) => navigation.navigate('ReportDetail', { reportId }), [navigation]),
    filters,
  )
  return (
    <SplitView
      selection={selection}
      placeholderTitle="No report selected"
      renderDetail={(reportId, onBack) => <ReportDetail reportId={reportId} onBack={onBack} />}
    >
      {children((report) => (
        <ReportCard report={report} isSelected={report.id === selection.selectedId} onPress={selection.selectItem} />
      ))}
    </SplitView>
  )
}
