import { randomUUID } from 'expo-crypto'

import { OUTBOX_DEFAULTS, type BaseDraft, type ReplyDraft, type ReplyDraftValues } from '@/storage/draft'

export function createBaseDraft(): BaseDraft {
  return { id: randomUUID(), recordId: randomUUID(), attachments: [], isEdited: false, ...OUTBOX_DEFAULTS }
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
