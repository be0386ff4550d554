import { getErrorMessage } from '@/services/AppError'
import type { Draft } from '@/storage/draft'
import { formatCount } from '@/utils/text'

import { needsConfirmation } from './outbox'
import { isRunningPhase, type Submission } from './submissionsSlice'

export type DraftStatus = 'draft' | 'sending' | 'queued' | 'unconfirmed' | 'refused' | 'received'

export const UNSENT_MESSAGES: Record<Draft['kind'], string> = {
  report: 'The team has not been alerted yet.',
  update: 'The update has not been saved yet.',
  reply: 'The team has not received it yet.',
}

export function getDraftStatus(draft: Draft, { phase }: Submission, now: number): DraftStatus {
  // "Report received" would hide that the server holds only an earlier version.
  if (draft.refusal?.code === 'content_mismatch') return 'refused'
  if (draft.isReceived) return 'received'
  if (isRunningPhase(phase)) return 'sending'
  if (draft.refusal !== null) return 'refused'
  if (draft.queuedAt === null) return 'draft'
  return needsConfirmation(draft, now) ? 'unconfirmed' : 'queued'
}

export function formatUploadCount({ attachments }: Draft): string {
  const uploadedCount = attachments.filter(({ uploadedPath }) => uploadedPath !== null).length
  return `${uploadedCount} of ${formatCount(attachments.length, 'file')} uploaded.`
}

export function describeDraftStatus(draft: Draft, status: DraftStatus): string {
  switch (status) {
    case 'draft':
      return UNSENT_MESSAGES[draft.kind]
    case 'sending':
      return `${draft.attachments.length > 0 ? formatUploadCount(draft) : 'Sending…'} Keep Flareline open.`
    case 'queued':
      return 'Keep Flareline open. It sends this as soon as it can connect, but only while the app is open.'
    case 'unconfirmed':
      return 'This has waited for over a day. Send it only if it still applies.'
    case 'received':
      return draft.queuedAt === null
        ? 'The team has this report. Continue if you have changes or files to send.'
        : 'The team has this report. Keep Flareline open to finish sending.'
    case 'refused':
      return getErrorMessage(draft.refusal)
  }
}
