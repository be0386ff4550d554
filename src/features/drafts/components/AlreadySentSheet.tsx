import { useNavigation } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Sheet } from '@/components/ui/Sheet'
import { useAppDispatch, useAppSelector } from '@/store/hooks'

import { selectDraft } from '../draftsSlice'
import { cancelSubmission, submitAsNewRecord } from '../submitDraft'

/** Shown when the server already holds an earlier version of the draft, whose confirmation was lost. */
export function AlreadySentSheet({ draftId }: { draftId: string }): ReactNode {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const draft = useAppSelector((state) => selectDraft(state, draftId))
  if (draft === undefined) return null

  const reportId = draft.kind === 'report' ? draft.recordId : draft.reportId
  const handleClose = (): void => dispatch(cancelSubmission(draftId))

  function showStoredRecord(): void {
    handleClose()
    navigation.navigate('ReportDetail', { reportId })
  }

  return (
    <Sheet
      title="Already sent"
      message={`An earlier version of this ${draft.kind} arrived. Your changes since then have not been sent, and stay in your draft.`}
      onClose={handleClose}
    >
      <View className="gap-2">
        <Button label="See what was sent" onPress={showStoredRecord} />
        <Button
          label={`Send as a new ${draft.kind}`}
          variant="secondary"
          onPress={() => dispatch(submitAsNewRecord(draftId))}
        />
      </View>
    </Sheet>
  )
}
