import type { ReactNode } from 'react'
import { Text } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Icon } from '@/components/ui/Icon'
import { ProgressBar } from '@/components/ui/ProgressBar'
import { useAnnouncement } from '@/hooks/useAnnouncement'
import { getErrorMessage, isRetryableError, type AppErrorData } from '@/services/AppError'
import type { DraftAttachment } from '@/storage/draft'
import { useAppDispatch } from '@/store/hooks'
import { formatFileSize } from '@/utils/text'

import type { UploadState } from '../submissionsSlice'
import { retryUpload, skipUpload } from '../submitDraft'
import { DraftAttachmentRow } from './DraftAttachmentRow'

type Props = { draftId: string; attachment: DraftAttachment; upload: UploadState | undefined }

export function UploadRow({ draftId, attachment, upload }: Props): ReactNode {
  const dispatch = useAppDispatch()
  const { fileName, localPath, sizeBytes, uploadedPath } = attachment

  if (upload?.status === 'uploading') {
    return (
      <DraftAttachmentRow attachment={attachment}>
        <ProgressBar label={`Uploading ${fileName}`} fraction={upload.fraction} />
      </DraftAttachmentRow>
    )
  }

  if (upload?.status === 'failed') {
    const { label, createThunk } = isRetryableError(upload.error)
      ? { label: 'Retry', createThunk: retryUpload }
      : { label: 'Leave out', createThunk: skipUpload }
    const button = (
      <Button
        label={label}
        accessibilityLabel={`${label} ${fileName}`}
        variant="secondary"
        onPress={() => dispatch(createThunk(draftId, localPath))}
      />
    )
    return (
      <DraftAttachmentRow attachment={attachment} trailing={button}>
        <UploadError fileName={fileName} error={upload.error} />
      </DraftAttachmentRow>
    )
  }

  const isUploaded = uploadedPath !== null
  return (
    <DraftAttachmentRow
      attachment={attachment}
      trailing={isUploaded && <Icon name="checkmark-circle" size={24} color="successText" />}
    >
      <Text className="text-caption text-textMuted">
        {isUploaded ? 'Uploaded' : 'Waiting'} · {formatFileSize(sizeBytes)}
      </Text>
    </DraftAttachmentRow>
  )
}

function UploadError({ fileName, error }: { fileName: string; error: AppErrorData }): ReactNode {
  const message = error.code === 'network_error' ? 'Connection lost' : getErrorMessage(error)
  useAnnouncement(`${fileName}: ${message}`)
  return (
    <Text role="alert" aria-live="polite" className="text-caption text-errorText">
      {message}
    </Text>
  )
}
