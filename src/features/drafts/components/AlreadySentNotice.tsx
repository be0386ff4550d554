import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { useFormContext } from 'react-hook-form'

import { Banner } from '@/components/ui/Banner'
import { Button } from '@/components/ui/Button'
import { ButtonRow } from '@/components/ui/ButtonRow'
import { useAppDispatch, useAppSelector } from '@/store/hooks'

import { selectDraft } from '../draftsSlice'
import { cancelSubmission, submitAsNewRecord } from '../submitDraft'

type Props = { draftId: string; isSendDisabled: boolean }

/** Shown when the server already holds an earlier version of the draft, whose confirmation was lost. */
export function AlreadySentNotice({ draftId, isSendDisabled }: Props): ReactNode {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const { handleSubmit } = useFormContext()
  const draft = useAppSelector((state) => selectDraft(state, draftId))
  if (draft === undefined) return null

  const reportId = draft.kind === 'report' ? draft.recordId : draft.reportId

  function showStoredRecord(): void {
    dispatch(cancelSubmission(draftId))
    navigation.navigate('ReportDetail', { reportId })
  }

  return (
    <>
      <Banner
        isAnnounced
        tone="info"
        icon="information-circle"
        title="Already sent"
        message={`An earlier version of this ${draft.kind} arrived. Your later changes are only in this draft.`}
      />
      <ButtonRow>
        <Button label="See what was sent" onPress={showStoredRecord} className="grow" />
        <Button
          label={`Send as a new ${draft.kind}`}
          variant="secondary"
          isDisabled={isSendDisabled}
          onPress={handleSubmit(() => dispatch(submitAsNewRecord(draftId)))}
          className="grow"
        />
      </ButtonRow>
    </>
  )
}
