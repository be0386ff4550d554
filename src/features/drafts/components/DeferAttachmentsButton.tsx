import { useEffect, useState, type ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { useAppDispatch, useAppSelector } from '@/store/hooks'

import { selectDraft } from '../draftsSlice'
import { sendWithDeferredAttachments } from '../outbox'
import { countFailedUploads, isUploadPhase, selectSubmission } from '../submissionsSlice'

const SLOW_UPLOAD_DELAY_MS = 3000

type Props = { draftId: string }

/** Appears once a report's upload has failed, or its uploads have proved slow. */
export function DeferAttachmentsButton({ draftId }: Props): ReactNode {
  const isReportUploading = useAppSelector(
    (state) => selectDraft(state, draftId)?.kind === 'report' && isUploadPhase(selectSubmission(state, draftId).phase),
  )
  return isReportUploading && <DelayedButton draftId={draftId} />
}

function DelayedButton({ draftId }: Props): ReactNode {
  const dispatch = useAppDispatch()
  const hasFailedUpload = useAppSelector((state) => countFailedUploads(selectSubmission(state, draftId).uploads) > 0)
  const [isSlow, setIsSlow] = useState(false)

  useEffect(() => {
    const timeout = setTimeout(() => setIsSlow(true), SLOW_UPLOAD_DELAY_MS)
    return () => clearTimeout(timeout)
  }, [])

  if (!isSlow && !hasFailedUpload) return null
  return <Button label="Send report now, files follow" onPress={() => dispatch(sendWithDeferredAttachments(draftId))} />
}
