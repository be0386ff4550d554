import { randomUUID } from 'expo-crypto'

import type { BaseDraft, ReplyDraft, ReplyDraftValues } from '@/storage/draft'

export function createBaseDraft(): BaseDraft {
  return {
    id: randomUUID(),
    recordId: randomUUID(),
    attachments: [],
    isEdited: false,
    queuedAt: null,
    deferredAttachments: [],
    refusal: null,
  }
}

export const EMPTY_REPLY_VALUES: ReplyDraftValues = {
  note: '',
  hasInjuries: null,
  productionStatus: null,
  expectedRecoveryDate: null,
  affectedParts: '',
  stockCoverDays: '',
}

export function createReplyDraft(reportId: string): ReplyDraft {
  return { ...createBaseDraft(), kind: 'reply', reportId, values: EMPTY_REPLY_VALUES }
}

/** The queued reply that carries a sent report's deferred attachments, if it has any. */
export function createFollowUpDraft({ recordId, deferredAttachments, queuedAt }: BaseDraft): ReplyDraft | undefined {
  if (deferredAttachments.length === 0) return undefined
  return { ...createReplyDraft(recordId), attachments: deferredAttachments, isEdited: true, queuedAt }
}
