import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { UnsentDraftCard } from '@/features/drafts/components/UnsentDraftCard'
import { selectReplyDraft, selectUpdateDraft } from '@/features/drafts/draftsSlice'
import type { Report } from '@/services/api/types'
import { useAppSelector } from '@/store/hooks'

import { AssignmentBanner } from './AssignmentBanner'
import { ReportOverviewCard } from './ReportOverviewCard'
import { TimelineCard } from './TimelineCard'

const COLUMN_CLASS_NAME = 'max-w-full grow basis-[350px] gap-3'

/** One column, or two where the width allows. */
export function ReportContent({ report }: { report: Report }): ReactNode {
  const navigation = useNavigation()
  const replyDraftId = useAppSelector((state) => selectReplyDraft(state, report.id)?.id)
  const updateDraftId = useAppSelector((state) => selectUpdateDraft(state, report.id)?.id)
  return (
    <View className="flex-row flex-wrap items-start gap-3">
      <View className={COLUMN_CLASS_NAME}>
        {updateDraftId && (
          <UnsentDraftCard
            draftId={updateDraftId}
            summary="Your update has not been saved."
            onContinue={() => navigation.navigate('PostUpdate', { reportId: report.id })}
          />
        )}
        {replyDraftId && (
          <UnsentDraftCard
            draftId={replyDraftId}
            summary="Your reply has not been sent."
            onContinue={() => navigation.navigate('Reply', { reportId: report.id })}
          />
        )}
        <AssignmentBanner report={report} />
        <ReportOverviewCard report={report} />
      </View>
      <View className={COLUMN_CLASS_NAME}>
        <TimelineCard updates={report.updates} />
      </View>
    </View>
  )
}
