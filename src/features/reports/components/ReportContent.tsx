import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { UnsentDraftCard } from '@/features/drafts/components/UnsentDraftCard'
import { selectUpdateDraft } from '@/features/drafts/draftsSlice'
import type { Report } from '@/services/api/types'
import { useAppSelector } from '@/store/hooks'

import { ReportOverviewCard } from './ReportOverviewCard'
import { TimelineCard } from './TimelineCard'

const COLUMN_CLASS_NAME = 'max-w-full grow basis-[350px] gap-3'

/** One column, or two where the width allows. */
export function ReportContent({ report }: { report: Report }): ReactNode {
  const navigation = useNavigation()
  const draftId = useAppSelector((state) => selectUpdateDraft(state, report.id)?.id)
  return (
    <View className="flex-row flex-wrap items-start gap-3">
      <View className={COLUMN_CLASS_NAME}>
        {draftId && (
          <UnsentDraftCard
            draftId={draftId}
            summary="Your update has not been saved."
            onContinue={() => navigation.navigate('PostUpdate', { reportId: report.id })}
          />
        )}
        <ReportOverviewCard report={report} />
      </View>
      <View className={COLUMN_CLASS_NAME}>
        <TimelineCard updates={report.updates} />
      </View>
    </View>
  )
}
