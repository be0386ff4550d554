import type { ReactNode } from 'react'
import { shallowEqual } from 'react-redux'

import { Column, Columns } from '@/components/ui/Columns'
import { selectUnsentDraftIds } from '@/features/drafts/draftsSlice'
import type { Report } from '@/services/api/types'
import { useAppSelector } from '@/store/hooks'

import { AssignmentBanner } from './AssignmentBanner'
import { DraftCards } from './DraftCards'
import { ReportOverviewCard } from './ReportOverviewCard'
import { TimelineCard } from './TimelineCard'

export function ReportContent({ report }: { report: Report }): ReactNode {
  const draftIds = useAppSelector((state) => selectUnsentDraftIds(state, report.id), shallowEqual)
  return (
    <Columns>
      <Column>
        <AssignmentBanner report={report} />
        {draftIds.length > 0 && <DraftCards draftIds={draftIds} />}

        <ReportOverviewCard report={report} />
      </Column>
      <Column>
        <TimelineCard updates={report.updates} />
      </Column>
    </Columns>
  )
}
