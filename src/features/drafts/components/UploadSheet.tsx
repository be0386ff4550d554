import type { ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { Sheet } from '@/components/ui/Sheet'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { formatCount } from '@/utils/text'

import { selectDraft } from '../draftsSlice'
import { selectSubmission } from '../submissionsSlice'
import { cancelSubmission } from '../submitDraft'
import { UploadRow } from './UploadRow'

const PENDING_MESSAGES = {
  report: 'The team has not been alerted yet.',
  update: 'The update has not been saved yet.',
  reply: 'The team has not received it yet.',
}

export function UploadSheet({ draftId }: { draftId: string }): ReactNode {
  const dispatch = useAppDispatch()
  const { phase, uploads } = useAppSelector((state) => selectSubmission(state, draftId))
  const draft = useAppSelector((state) => (phase === 'idle' ? undefined : selectDraft(state, draftId)))
  if (draft === undefined || draft.attachments.length === 0) return null

  const { attachments, kind } = draft
  const uploadedCount = attachments.filter(({ uploadedPath }) => uploadedPath !== null).length
  const handleCancel = (): void => dispatch(cancelSubmission(draftId))
  return (
    <Sheet
      title={`Sending your ${kind}`}
      message={`${uploadedCount} of ${formatCount(attachments.length, 'file')} uploaded. ${PENDING_MESSAGES[kind]}`}
      isDismissible={false}
      onClose={handleCancel}
    >
      {attachments.map((attachment) => (
        <UploadRow
          key={attachment.localPath}
          draftId={draftId}
          attachment={attachment}
          upload={uploads[attachment.localPath]}
        />
      ))}
      <Button
        label={phase === 'creating' ? 'Sending…' : 'Back to draft'}
        variant="plain"
        isLoading={phase === 'creating'}
        onPress={handleCancel}
      />
    </Sheet>
  )
}
