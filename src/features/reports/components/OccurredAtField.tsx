import { min } from 'date-fns/min'
import { useState, type ReactNode } from 'react'
import { useController, type Control } from 'react-hook-form'

import { PickerField } from '@/components/form/PickerField'
import { SelectButton } from '@/components/ui/SelectButton'
import { useDateTimeFormat } from '@/hooks/useDateTimeFormat'
import { useNow } from '@/hooks/useNow'
import { useServices } from '@/services/AppServices'
import type { ReportDraftValues } from '@/storage/draft'

export function OccurredAtField({ control }: { control: Control<ReportDraftValues> }): ReactNode {
  const { DateTimePicker } = useServices()
  const now = useNow()
  const { formatDateTime, uses24HourClock } = useDateTimeFormat()
  const { field, fieldState } = useController({ control, name: 'occurredAt' })
  const { ref, value, onChange } = field
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  function handleConfirm(occurredAt: Date): void {
    setIsPickerOpen(false)
    onChange(occurredAt.toISOString())
  }

  return (
    <PickerField ref={ref} label="When" error={fieldState.error?.message}>
      <SelectButton
        label="When"
        icon="time-outline"
        value={formatDateTime(value)}
        isInvalid={fieldState.invalid}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          title="When did it happen?"
          value={min([value, now])}
          uses24HourClock={uses24HourClock}
          onConfirm={handleConfirm}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </PickerField>
  )
}
