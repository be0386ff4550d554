import type { ReactNode } from 'react'
import { ScrollView, useWindowDimensions, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Sheet } from '@/components/ui/Sheet'
import { useAppDispatch, useAppSelector } from '@/store/hooks'

import { selectDraft } from '../draftsSlice'
import { formatUploadCount, UNSENT_MESSAGES } from '../draftStatus'
import { countFailedUploads, selectSubmission } from '../submissionsSlice'
import { cancelSubmission } from '../submitDraft'
import { DeferAttachmentsButton } from './DeferAttachmentsButton'
import { UploadRow } from './UploadRow'

// A long list of files would otherwise push the buttons out of view.
const LIST_MAX_HEIGHT_FRACTION = 0.45

export function UploadSheet({ draftId }: { draftId: string }): ReactNode {
  const dispatch = useAppDispatch()
  const { height } = useWindowDimensions()
  const { phase, uploads } = useAppSelector((state) => selectSubmission(state, draftId))
  const draft = useAppSelector((state) => (phase === 'idle' ? undefined : selectDraft(state, draftId)))
  if (draft === undefined || draft.attachments.length === 0 || draft.queuedAt !== null) return null

  const failedCount = countFailedUploads(uploads)
  const failureNote = failedCount > 0 ? ` ${failedCount} failed.` : ''
  const isCreating = phase === 'creating'
  const handleCancel = (): void => dispatch(cancelSubmission(draftId))
  return (
    <Sheet
      title={`Sending your ${draft.kind}`}
      message={`${formatUploadCount(draft)}${failureNote} ${UNSENT_MESSAGES[draft.kind]}`}
      isDismissible={false}
      onClose={handleCancel}
    >
      <ScrollView
        nestedScrollEnabled
        style={{ maxHeight: height * LIST_MAX_HEIGHT_FRACTION }}
        contentContainerClassName="gap-4"
      >
        {draft.attachments.map((attachment) => (
          <UploadRow
            key={attachment.localPath}
            draftId={draftId}
            attachment={attachment}
            upload={uploads[attachment.localPath]}
          />
        ))}
      </ScrollView>
      <View className="gap-1">
        <DeferAttachmentsButton draftId={draftId} />
        <Button
          label={isCreating ? 'Sending…' : 'Back to draft'}
          variant="plain"
          isLoading={isCreating}
          onPress={handleCancel}
        />
      </View>
    </Sheet>
  )
}
