import { randomUUID } from 'expo-crypto'

import type { BaseDraft, ReplyDraft, ReplyDraftValues } from '@/storage/draft'

export function createBaseDraft(): BaseDraft {
  return {
    id: randomUUID(),
    recordId: randomUUID(),
    attachments: [],
    deferredAttachments: [],
    isEdited: false,
    queuedAt: null,
    refusal: null,
    isReceived: false,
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
