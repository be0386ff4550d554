import { useEffect, useState, type ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { useAppDispatch } from '@/store/hooks'

import { sendWithDeferredAttachments } from '../outbox'

const SLOW_UPLOAD_DELAY_MS = 3000

/** Appears once an upload has failed, or the uploads have proved slow. */
export function DeferAttachmentsButton({
  draftId,
  hasFailedUpload,
}: {
  draftId: string
  hasFailedUpload: boolean
}): ReactNode {
  const dispatch = useAppDispatch()
  const [isSlow, setIsSlow] = useState(false)

  useEffect(() => {
    const timeout = setTimeout(() => setIsSlow(true), SLOW_UPLOAD_DELAY_MS)
    return () => clearTimeout(timeout)
  }, [])

  if (!isSlow && !hasFailedUpload) return null
  return <Button label="Send report now, files follow" onPress={() => dispatch(sendWithDeferredAttachments(draftId))} />
}
