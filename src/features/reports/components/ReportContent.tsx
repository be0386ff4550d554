import type { ReactNode } from 'react'
import { View } from 'react-native'
import { shallowEqual } from 'react-redux'

import { selectUnsentDraftIds } from '@/features/drafts/draftsSlice'
import type { Report } from '@/services/api/types'
import { useAppSelector } from '@/store/hooks'

import { AssignmentBanner } from './AssignmentBanner'
import { DraftCards } from './DraftCards'
import { ReportOverviewCard } from './ReportOverviewCard'
import { TimelineCard } from './TimelineCard'

const COLUMN_CLASS_NAME = 'max-w-full grow basis-[350px] gap-3'

/** One column, or two where the width allows. */
export function ReportContent({ report }: { report: Report }): ReactNode {
  const draftIds = useAppSelector((state) => selectUnsentDraftIds(state, report.id), shallowEqual)
  return (
    <View className="flex-row flex-wrap items-start gap-3">
      <View className={COLUMN_CLASS_NAME}>
        <AssignmentBanner report={report} />
        {draftIds.length > 0 && <DraftCards draftIds={draftIds} />}

        <ReportOverviewCard report={report} />
      </View>
      <View className={COLUMN_CLASS_NAME}>
        <TimelineCard updates={report.updates} />
      </View>
    </View>
  )
}
