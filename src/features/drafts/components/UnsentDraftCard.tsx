import { useState, type ReactNode } from 'react'
import { Text, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { ButtonRow } from '@/components/ui/ButtonRow'
import { Card } from '@/components/ui/Card'
import { CardHeading } from '@/components/ui/CardHeading'
import { ConfirmSheet } from '@/components/ui/ConfirmSheet'
import { IconBadge } from '@/components/ui/IconBadge'
import type { Appearance } from '@/components/ui/Pill'
import type { Draft } from '@/storage/draft'
import { useAppDispatch, useAppSelector } from '@/store/hooks'

import { selectDraft } from '../draftsSlice'
import type { DraftStatus } from '../draftStatus'
import { removeDraft } from '../draftThunks'
import { queueDraft } from '../outbox'
import { selectSubmission } from '../submissionsSlice'
import { DeferAttachmentsButton } from './DeferAttachmentsButton'

const APPEARANCES: Record<DraftStatus, Appearance> = {
  draft: { label: 'Unsent draft', icon: 'create', tone: 'warning' },
  sending: { label: 'Not sent yet', icon: 'arrow-up-circle', tone: 'info' },
  queued: { label: 'Not sent yet', icon: 'cloud-offline', tone: 'warning' },
  unconfirmed: { label: 'Not sent yet', icon: 'help-circle', tone: 'warning' },
  refused: { label: 'Couldn’t be sent', icon: 'alert-circle', tone: 'error' },
  received: { label: 'Report received', icon: 'checkmark-circle', tone: 'success' },
}

type Props = {
  draftId: string
  kind: Draft['kind']
  status: DraftStatus
  summary: string
  message: string
  onEdit: () => void
  children?: ReactNode
}

export function UnsentDraftCard({ draftId, kind, status, summary, message, onEdit, children }: Props): ReactNode {
  const dispatch = useAppDispatch()
  // A request that is in flight cannot be recalled.
  const isLocked = useAppSelector((state) => selectSubmission(state, draftId).phase === 'creating')
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false)
  const { label, icon, tone } = APPEARANCES[status]
  const isQueued = useAppSelector((state) => Boolean(selectDraft(state, draftId)?.queuedAt))
  const needsEditing = !isQueued && status !== 'sending'
  // Only deferred files are queued as a reply. "Not sent yet" would read as if the report had not arrived.
  const isFollowUp = kind === 'reply' && isQueued
  return (
    <Card className="gap-3">
      <CardHeading
        leading={<IconBadge icon={icon} tone={tone} />}
        title={isFollowUp ? 'Files to follow' : label}
        subtitle={summary}
      />
      <Text className="text-secondary text-textPrimary">
        {message}
        {status === 'draft' && <Text className="font-bold"> This draft won’t send by itself.</Text>}
      </Text>
      <View className="gap-2">
        {isQueued && <DeferAttachmentsButton draftId={draftId} />}
        {status === 'unconfirmed' && <Button label="Send now" onPress={() => dispatch(queueDraft(draftId))} />}
        <ButtonRow>
          <Button
            label="Discard"
            variant="secondary"
            isDisabled={isLocked}
            onPress={() => setIsConfirmingDiscard(true)}
            className="grow"
          />
          <Button
            label={needsEditing ? 'Continue' : 'Edit'}
            variant={needsEditing ? 'primary' : 'secondary'}
            isDisabled={isLocked}
            onPress={onEdit}
            className="grow"
          />
        </ButtonRow>
        {children}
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
