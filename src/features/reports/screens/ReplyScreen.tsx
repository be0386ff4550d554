import { useEffect, type ReactNode } from 'react'
import { useWatch } from 'react-hook-form'

import { TextInputField } from '@/components/form/TextInputField'
import { Banner } from '@/components/ui/Banner'
import { Card } from '@/components/ui/Card'
import { FieldError } from '@/components/ui/Field'
import { DraftScreen } from '@/features/drafts/components/DraftScreen'
import { EMPTY_REPLY_VALUES } from '@/features/drafts/createDraft'
import { selectAttachments } from '@/features/drafts/draftsSlice'
import type { AppScreenProps } from '@/navigation/types'
import { useAppSelector } from '@/store/hooks'

import { ImpactFields } from '../components/ImpactFields'
import { RecoveryDateField } from '../components/RecoveryDateField'
import { ReportHeading } from '../components/ReportHeading'
import { hasReplyDetails } from '../reportSchemas'
import { useReplyForm } from '../useReplyForm'
import { useReport } from '../useReportQueries'

export function ReplyScreen({ navigation, route }: AppScreenProps<'Reply'>): ReactNode {
  const { reportId } = route.params
  const report = useReport(reportId).currentData
  const form = useReplyForm(route.params, () => navigation.goBack())
  const { control, trigger } = form
  const hasDetails = useWatch({ control, compute: hasReplyDetails })
  const hasAttachments = useAppSelector((state) => selectAttachments(state, form.draftId).length > 0)
  const hasNoteError = form.formState.errors.note !== undefined
  const isClosed = report?.status === 'closed'
  // Details that were typed before the report was closed stay visible until the user clears them.
  const showsDetails = !isClosed || hasDetails
  const isConflictResolved = form.error?.code === 'report_closed' && !hasDetails

  // An empty reply's error is on `note`, which the form does not revalidate when another field or a file changes.
  useEffect(() => {
    if (hasNoteError && (hasDetails || hasAttachments)) void trigger('note')
  }, [hasAttachments, hasDetails, hasNoteError, trigger])

  const missingFileError = hasNoteError && <FieldError message="Add a file to send." />
  const impactFields = (
    <>
      <ImpactFields />
      <RecoveryDateField control={control} />
      <TextInputField
        control={control}
        name="affectedParts"
        label="Affected parts"
        hint="Optional"
        icon="cube-outline"
        placeholder="Part numbers or names"
        onSubmitEditing={() => form.setFocus('stockCoverDays')}
      />
      <TextInputField
        control={control}
        name="stockCoverDays"
        label="Days of stock"
        hint="Optional"
        icon="layers-outline"
        inputMode="numeric"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
    </>
  )

  return (
    <DraftScreen
      title={showsDetails ? 'Reply' : 'Add Files'}
      submitLabel={showsDetails ? 'Send reply' : 'Send files'}
      form={isConflictResolved ? { ...form, error: null } : form}
      afterAttachments={showsDetails ? impactFields : missingFileError}
    >
      {report && (
        <Card>
          <ReportHeading report={report} subtitle={report.reference} />
        </Card>
      )}
      {isClosed && (
        <Banner
          tone="info"
          icon="information-circle"
          message="A closed report accepts only files."
          action={hasDetails ? { label: 'Clear the rest', onPress: () => form.reset(EMPTY_REPLY_VALUES) } : undefined}
        />
      )}
      {showsDetails && (
        <TextInputField
          control={control}
          name="note"
          label="Message"
          placeholder="An answer, or what has changed"
          multiline
        />
      )}
    </DraftScreen>
  )
}
