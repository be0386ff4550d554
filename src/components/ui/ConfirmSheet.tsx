import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Button } from './Button'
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
      <View className="gap-1">
        <Button label={confirmLabel} isLoading={isLoading} isDisabled={isConfirmDisabled} onPress={onConfirm} />
        <Button label={cancelLabel} variant="plain" onPress={sheetProps.onClose} />
      </View>
    </Sheet>
  )
}
