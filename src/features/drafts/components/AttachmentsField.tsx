import type { ReactNode } from 'react'
import { Text } from 'react-native'

import { ErrorBanner } from '@/components/feedback/ErrorBanner'
import { OPEN_SETTINGS_ACTION } from '@/components/feedback/openSettingsAction'
import { Field, FieldError } from '@/components/ui/Field'
import { IconButton } from '@/components/ui/IconButton'
import { LIMITS } from '@/config/limits'
import { ERROR_MESSAGES } from '@/services/errorMessages'
import { useAppDispatch, useAppSelector } from '@/store/hooks'
import { formatFileSize, joinDetails } from '@/utils/text'

import { selectAttachments, selectDraft } from '../draftsSlice'
import { removeAttachment } from '../draftThunks'
import type { AttachmentPicker } from '../useAttachmentPicker'
import { AttachmentSourceButtons } from './AttachmentSourceButtons'
import { DraftAttachmentRow } from './DraftAttachmentRow'

export function AttachmentsField({ draftId, picker }: { draftId: string; picker: AttachmentPicker }): ReactNode {
  const dispatch = useAppDispatch()
  const attachments = useAppSelector((state) => selectAttachments(state, draftId))
  const deferredAttachments = useAppSelector((state) => selectDraft(state, draftId)?.deferredAttachments)
  const isPermissionDenied = picker.error?.code === 'camera_denied' || picker.error?.code === 'gallery_denied'
  const isFull = attachments.length >= LIMITS.attachmentMaxCount
  return (
    <Field
      label="Photos and documents"
      hint={picker.isRunning ? 'Adding…' : `${attachments.length} of ${LIMITS.attachmentMaxCount}`}
    >
      <ErrorBanner error={picker.error} action={isPermissionDenied ? OPEN_SETTINGS_ACTION : undefined} />
      {picker.rejectedFiles.map(({ fileName, errorCode }, index) => (
        <FieldError key={index} message={`${fileName} wasn’t added. ${ERROR_MESSAGES[errorCode]}`} />
      ))}
      <AttachmentSourceButtons isDisabled={isFull || picker.isRunning} onPress={picker.run} />
      {attachments.map((attachment) => (
        <DraftAttachmentRow
          key={attachment.localPath}
          attachment={attachment}
          trailing={
            <IconButton
              icon="close-circle"
              label={`Remove ${attachment.fileName}`}
              onPress={() => dispatch(removeAttachment(draftId, attachment.localPath))}
            />
          }
        >
          <Text className="text-caption text-textMuted">
            {joinDetails(
              formatFileSize(attachment.sizeBytes),
              deferredAttachments?.includes(attachment) ? 'Follows the report' : null,
            )}
          </Text>
        </DraftAttachmentRow>
      ))}
    </Field>
  )
}
