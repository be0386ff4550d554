import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import { useState, type ReactNode } from 'react'

import { Button } from '@/components/ui/Button'
import { Sheet } from '@/components/ui/Sheet'
import type { DateTimePickerProps } from '@/services/device/DateTimePicker'
import { useColors } from '@/theme/useColors'

export function BrowserDateTimePicker({
  title,
  value,
  isDateOnly,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  const colors = useColors()
  const [inputValue, setInputValue] = useState(format(value, isDateOnly ? 'yyyy-MM-dd' : "yyyy-MM-dd'T'HH:mm"))
  return (
    <Sheet title={title} onClose={onDismiss}>
      <input
        type={isDateOnly ? 'date' : 'datetime-local'}
        aria-label={isDateOnly ? 'Date' : 'Date and time'}
        value={inputValue}
        onChange={(event) => setInputValue(event.target.value)}
        style={{
          font: '16px Roboto, system-ui',
          padding: 14,
          borderRadius: 16,
          border: `1px solid ${colors.borderStrong}`,
          background: colors.surface,
          color: colors.textPrimary,
          colorScheme: 'light dark',
        }}
      />
      <Button label="Done" isDisabled={inputValue === ''} onPress={() => onConfirm(parseISO(inputValue))} />
    </Sheet>
  )
}
