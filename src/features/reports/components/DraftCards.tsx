import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { shallowEqual } from 'react-redux'

import { UnsentDraftCard } from '@/features/drafts/components/UnsentDraftCard'
import { selectDraft } from '@/features/drafts/draftsSlice'
import { describeDraftStatus, getDraftStatus } from '@/features/drafts/draftStatus'
import { selectSubmission } from '@/features/drafts/submissionsSlice'
import { withdrawDraft } from '@/features/drafts/submitDraft'
import { DutyPhoneButton } from '@/features/dutyPhone/DutyPhoneButton'
import { useDateTimeFormat } from '@/hooks/useDateTimeFormat'
import { useNow } from '@/hooks/useNow'
import type { Draft } from '@/storage/draft'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { formatCount, joinDetails } from '@/utils/text'

import { TYPE_APPEARANCES } from '../appearances'
import { hasReplyDetails } from '../reportSchemas'

export function DraftCards({ draftIds }: { draftIds: string[] }): ReactNode {
  return (
    <View className="gap-3">
      {draftIds.map((draftId) => (
        <DraftCard key={draftId} draftId={draftId} />
      ))}
    </View>
  )
}

function DraftCard({ draftId }: { draftId: string }): ReactNode {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const now = useNow()
  const { formatDateTime } = useDateTimeFormat()
  // Only the shown values are selected, so that typing in the draft's form does not render this card.
  const card = useAppSelector((state) => {
    const draft = selectDraft(state, draftId)
    if (draft === undefined) return null
    const status = getDraftStatus(draft, selectSubmission(state, draftId), now)
    return {
      kind: draft.kind,
      status,
      summary: summarizeDraft(draft, formatDateTime),
      message: describeDraftStatus(draft, status),
    }
  }, shallowEqual)
  if (card === null) return null

  function editDraft(): void {
    const draft = dispatch(withdrawDraft(draftId))
    if (draft?.kind === 'report') navigation.navigate('NewReport', { draftId })
    if (draft?.kind === 'reply') navigation.navigate('Reply', { reportId: draft.reportId, draftId })
    if (draft?.kind === 'update') navigation.navigate('PostUpdate', { reportId: draft.reportId })
  }

  return (
    <UnsentDraftCard {...card} draftId={draftId} onEdit={editDraft}>
      {card.kind === 'report' && card.status !== 'draft' && <DutyPhoneButton />}
    </UnsentDraftCard>
  )
}

function summarizeDraft(draft: Draft, formatDateTime: (instant: string) => string): string {
  switch (draft.kind) {
    case 'report':
      return joinDetails(
        draft.values.type && TYPE_APPEARANCES[draft.values.type].label,
        formatDateTime(draft.values.occurredAt),
      )
    case 'reply':
      return hasReplyDetails(draft.values)
        ? 'Your reply'
        : `${formatCount(draft.attachments.length, 'file')} for your report`
    case 'update':
      return 'Your update'
  }
}
