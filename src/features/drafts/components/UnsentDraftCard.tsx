import { useState, type ReactNode } from 'react'
import { View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { CardHeading } from '@/components/ui/CardHeading'
import { ConfirmSheet } from '@/components/ui/ConfirmSheet'
import { IconBadge } from '@/components/ui/IconBadge'
import { Pill } from '@/components/ui/Pill'
import { useAppDispatch, useAppSelector } from '@/store/hooks'

import { removeDraft } from '../draftThunks'
import { isRunningPhase, selectSubmission } from '../submissionsSlice'

type Props = { draftId: string; summary: string; onContinue: () => void }

export function UnsentDraftCard({ draftId, summary, onContinue }: Props): ReactNode {
  const dispatch = useAppDispatch()
  const isSending = useAppSelector((state) => isRunningPhase(selectSubmission(state, draftId).phase))
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  return (
    <Card className="gap-3">
      <CardHeading
        leading={<IconBadge icon="create" tone="warning" />}
        title="Unsent draft"
        subtitle={summary}
        subtitleLineCount={2}
        trailing={isSending && <Pill label="Sending" icon="arrow-up-circle" tone="info" />}
      />
      <View className="flex-row gap-2">
        <Button
          label="Discard"
          variant="secondary"
          isDisabled={isSending}
          onPress={() => setIsConfirmingDiscard(true)}
          className="flex-1"
        />
        <Button label="Continue" onPress={onContinue} className="flex-1" />
      </View>
      {isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard this draft?"
          message="Its text and files will be deleted from this device."
          confirmLabel="Discard draft"
          onConfirm={() => dispatch(removeDraft(draftId))}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Card>
  )
}
