import type { ReactNode } from 'react'

import { Button } from './Button'
import { DecisionButtons } from './DecisionButtons'
import { Sheet } from './Sheet'

type Props = {
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isLoading?: boolean
  isConfirmDisabled?: boolean
  isDismissible?: boolean
  onConfirm: () => void
  onClose: () => void
  children?: ReactNode
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel = 'Cancel',
  isLoading,
  isConfirmDisabled,
  onConfirm,
  children,
  ...sheetProps
}: Props): ReactNode {
  return (
    <Sheet {...sheetProps}>
      {children}
      <DecisionButtons>
        <Button
          label={confirmLabel}
          isLoading={isLoading}
          isDisabled={isConfirmDisabled}
          onPress={onConfirm}
          className="grow"
        />
        <Button label={cancelLabel} variant="plain" onPress={sheetProps.onClose} className="grow" />
      </DecisionButtons>
    </Sheet>
  )
}
