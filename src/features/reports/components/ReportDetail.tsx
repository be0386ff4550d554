import type { ReactNode } from 'react'

import { QueryPlaceholder } from '@/components/feedback/QueryPlaceholder'
import { StaleDataBanner } from '@/components/feedback/StaleDataBanner'
import { Screen } from '@/components/ui/Screen'
import { ScrollContent } from '@/components/ui/ScrollContent'
import { StateMessage } from '@/components/ui/StateMessage'
import { useRefreshControl } from '@/components/ui/useRefreshControl'
import { getErrorCode } from '@/services/AppError'

import { useReport } from '../useReportQueries'
import { ReportActions } from './ReportActions'
import { ReportContent } from './ReportContent'
import { ReportSkeleton } from './ReportSkeleton'

/** A whole screen on phones, and the detail pane on tablets. */
export function ReportDetail({ reportId, onBack }: { reportId: string; onBack?: () => void }): ReactNode {
  const query = useReport(reportId)
  const refreshControl = useRefreshControl(query.refetch)
  const report = query.currentData

  if (getErrorCode(query.error) === 'not_found') {
    return (
      <Screen title="Report" onBack={onBack}>
        <ScrollContent>
          <StateMessage
            icon="help-circle-outline"
            title="Report not found"
            message="The link may be wrong, or the report belongs to someone else."
            action={onBack && { label: 'Go back', onPress: onBack }}
          />
        </ScrollContent>
      </Screen>
    )
  }

  return (
    <Screen title={report?.reference ?? 'Report'} onBack={onBack} footer={report && <ReportActions report={report} />}>
      <StaleDataBanner query={query} />
      <ScrollContent isWide refreshControl={refreshControl}>
        {report ? (
          <ReportContent report={report} />
        ) : (
          <QueryPlaceholder query={query} skeleton={<ReportSkeleton />} errorTitle="Couldn’t load this report" />
        )}
      </ScrollContent>
    </Screen>
  )
}
