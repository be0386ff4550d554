import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { UnsentDraftCard } from '@/features/drafts/components/UnsentDraftCard'
import { selectReportDraft } from '@/features/drafts/draftsSlice'
import { useDateTimeFormat } from '@/hooks/useDateTimeFormat'
import { useAppSelector } from '@/store/hooks'
import { joinDetails } from '@/utils/text'

import { TYPE_APPEARANCES } from '../appearances'

export function ReportDraftCard({ draftId }: { draftId: string }): ReactNode {
  const navigation = useNavigation()
  const { formatDateTime } = useDateTimeFormat()
  const type = useAppSelector((state) => selectReportDraft(state)?.values.type)
  const occurredAt = useAppSelector((state) => selectReportDraft(state)?.values.occurredAt)
  const summary = joinDetails(type && TYPE_APPEARANCES[type].label, occurredAt && formatDateTime(occurredAt))
  return <UnsentDraftCard draftId={draftId} summary={summary} onContinue={() => navigation.navigate('NewReport')} />
}
