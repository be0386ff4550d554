import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { FormProvider } from 'react-hook-form'

import { FormScreen } from '@/components/form/FormScreen'
import { SubmitButton } from '@/components/form/SubmitButton'
import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { isRetryableError } from '@/services/AppError'
import type { Draft } from '@/storage/draft'
import { selectIsOnline } from '@/store/connectivitySlice'
import { useAppSelector } from '@/store/hooks'

import { selectHasSaveFailed } from '../draftsSlice'
import type { DraftForm } from '../useDraftForm'
import { AlreadySentNotice } from './AlreadySentNotice'
import { AttachmentsField } from './AttachmentsField'
import { UploadSheet } from './UploadSheet'

type Props<Values extends Draft['values']> = {
  title: string
  submitLabel: string
  form: DraftForm<Values>
  /** Offers the outbox while the server is unreachable. */
  canQueue?: boolean
  /** Shown beside the submit button while the server is unreachable. */
  offlineActions?: ReactNode
  afterAttachments?: ReactNode
  children: ReactNode
}

/** Surrounds a draft's own fields with attachments, the submit button and the sending states. */
export function DraftScreen<Values extends Draft['values']>({
  title,
  submitLabel,
  form,
  canQueue = false,
  offlineActions,
  afterAttachments,
  children,
}: Props<Values>): ReactNode {
  const navigation = useNavigation()
  const isOnline = useAppSelector(selectIsOnline)
  const hasSaveFailed = useAppSelector(selectHasSaveFailed)
  const { draftId, attachmentPicker } = form
  // On a weak signal, the device reports a network although its requests fail.
  const isServerUnreachable = !isOnline || (form.error !== null && isRetryableError(form.error))
  const isSendDisabled = !isOnline || attachmentPicker.isRunning

  const queueButton = (
    <Button
      label="Send when back online"
      variant={isOnline ? 'secondary' : 'primary'}
      isDisabled={attachmentPicker.isRunning}
      onPress={form.queue}
      className="grow"
    />
  )
  // The notice is not a sheet, because iOS can fail to present a Modal while UploadSheet's is being dismissed.
  const footer =
    form.error?.code === 'content_mismatch' ? (
      <AlreadySentNotice draftId={draftId} isSendDisabled={isSendDisabled} />
    ) : (
      <SubmitButton
        form={form}
        label={submitLabel}
        isDisabled={isSendDisabled}
        leading={isServerUnreachable && offlineActions}
        trailing={isServerUnreachable && canQueue && queueButton}
      />
    )

  return (
    <FormProvider {...form}>
      <FormScreen title={title} onClose={() => navigation.goBack()} isLocked={form.isSubmitting} footer={footer}>
        {hasSaveFailed && (
          <Banner
            isAnnounced
            tone="error"
            icon="alert-circle"
            title="Draft not saved"
            message="This device may be out of storage. Keep the app open until you have sent it."
          />
        )}
        {!isOnline && !hasSaveFailed && (
          <Banner
            isAnnounced
            tone="warning"
            icon="cloud-offline"
            title="Offline"
            message="Your draft is saved on this device and has not been sent."
          />
        )}
        {children}
        <AttachmentsField draftId={draftId} picker={attachmentPicker} />
        {afterAttachments}
      </FormScreen>
      <UploadSheet draftId={draftId} />
    </FormProvider>
  )
}
