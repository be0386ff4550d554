import type { AttachmentKind, ProductionStatus, ReportStatus, ReportType } from '@/services/api/types'
import type { AppErrorData } from '@/services/AppError'

export type DraftAttachment = {
  /** The file's path in the draft file store. It also identifies the attachment. */
  localPath: string
  fileName: string
  mimeType: string
  sizeBytes: number
  kind: AttachmentKind
  /** The server's storage key, once the server has confirmed the upload. */
  uploadedPath: string | null
}

export type BaseDraft = {
  id: string
  /** The id under which the server stores the record. It makes a repeated request harmless. */
  recordId: string
  attachments: DraftAttachment[]
  /** False until the user changes something. An unedited draft is dropped when its form closes. */
  isEdited: boolean
  /** Set while the draft is in the outbox, which retries without the user. */
  queuedAt: string | null
  /** Files that follow the report as a reply. They stay deferred, because the report may have arrived without them. */
  deferredAttachments: DraftAttachment[]
  /** Why the outbox returned the draft to the user. */
  refusal: AppErrorData | null
  /** The server lists a record under `recordId`, although the response that confirms its content was lost. */
  isReceived: boolean
}

/** Null means unanswered. */
export type ImpactAnswers = { hasInjuries: boolean | null; productionStatus: ProductionStatus | null }

export type ReportDraftValues = ImpactAnswers & {
  type: ReportType | null
  occurredAt: string
  location: string
  description: string
}
export type ReportDraft = BaseDraft & { kind: 'report'; values: ReportDraftValues }

/** `fromStatus` is the status that the author saw when choosing `toStatus`. */
type StatusChange = { fromStatus: ReportStatus; toStatus: ReportStatus }
export type UpdateDraftValues = { statusChange: StatusChange | null; action: string; note: string }
export type UpdateDraft = BaseDraft & { kind: 'update'; reportId: string; values: UpdateDraftValues }

export type ReplyDraftValues = ImpactAnswers & {
  note: string
  expectedRecoveryDate: string | null
  affectedParts: string
  stockCoverDays: string
}
export type ReplyDraft = BaseDraft & { kind: 'reply'; reportId: string; values: ReplyDraftValues }

export type Draft = ReportDraft | UpdateDraft | ReplyDraft

export type AttachmentSource = 'camera' | 'gallery' | 'document'
export type PendingPick = { draftId: string; source: AttachmentSource }
