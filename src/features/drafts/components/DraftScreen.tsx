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
import { AlreadySentSheet } from './AlreadySentSheet'
import { AttachmentsField } from './AttachmentsField'
import { UploadSheet } from './UploadSheet'

type Props<Values extends Draft['values']> = {
  title: string
  submitLabel: string
  form: DraftForm<Values>
  /** Offers the outbox while the server is unreachable. */
  canQueue?: boolean
  /** Shown above the fields while the server is unreachable. */
  offlineActions?: ReactNode
  /** Shown after the attachments. */
  optionalFields?: ReactNode
  children: ReactNode
}

/** Surrounds a draft's own fields with attachments, the submit button and the sending states. */
export function DraftScreen<Values extends Draft['values']>({
  title,
  submitLabel,
  form,
  canQueue = false,
  offlineActions,
  optionalFields,
  children,
}: Props<Values>): ReactNode {
  const navigation = useNavigation()
  const isOnline = useAppSelector(selectIsOnline)
  const hasSaveFailed = useAppSelector(selectHasSaveFailed)
  const { draftId, attachmentPicker } = form
  // On a weak signal, the device reports a network although its requests fail.
  const isServerUnreachable = !isOnline || (form.error !== null && isRetryableError(form.error))
  return (
    <FormProvider {...form}>
      <FormScreen
        title={title}
        onClose={() => navigation.goBack()}
        isLocked={form.isSubmitting}
        footer={
          <SubmitButton form={form} label={submitLabel} isDisabled={!isOnline || attachmentPicker.isRunning}>
            {canQueue && isServerUnreachable && (
              <Button
                label="Send when back online"
                variant={isOnline ? 'secondary' : 'primary'}
                isDisabled={attachmentPicker.isRunning}
                onPress={form.queue}
                className="grow"
              />
            )}
          </SubmitButton>
        }
      >
        {hasSaveFailed && (
          <Banner
            tone="error"
            icon="alert-circle"
            title="Draft not saved"
            message="This device may be out of storage. Keep the app open until you have sent it."
          />
        )}
        {!isOnline && !hasSaveFailed && (
          <Banner
            tone="warning"
            icon="cloud-offline"
            title="Offline"
            message="Your draft is saved on this device and has not been sent."
          />
        )}
        {isServerUnreachable && offlineActions}
        {children}
        <AttachmentsField draftId={draftId} picker={attachmentPicker} />
        {optionalFields}
      </FormScreen>
      {form.error?.code === 'content_mismatch' ? (
        <AlreadySentSheet draftId={draftId} />
      ) : (
        <UploadSheet draftId={draftId} />
      )}
    </FormProvider>
  )
}
