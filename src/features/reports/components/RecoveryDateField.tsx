import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import { useState, type ReactNode } from 'react'
import { useController, type Control } from 'react-hook-form'
import { View } from 'react-native'

import { Field } from '@/components/ui/Field'
import { IconButton } from '@/components/ui/IconButton'
import { SelectButton } from '@/components/ui/SelectButton'
import { useNow } from '@/hooks/useNow'
import { useServices } from '@/services/AppServices'
import type { ReplyDraftValues } from '@/storage/draft'

import { formatRecoveryDate } from '../impact'

const LABEL = 'Expected recovery'

export function RecoveryDateField({ control }: { control: Control<ReplyDraftValues> }): ReactNode {
  const { DateTimePicker } = useServices()
  const now = useNow()
  const { value, onChange } = useController({ control, name: 'expectedRecoveryDate' }).field
  const [isPickerOpen, setIsPickerOpen] = useState(false)

  function handleConfirm(date: Date): void {
    setIsPickerOpen(false)
    onChange(format(date, 'yyyy-MM-dd'))
  }

  return (
    <Field label={LABEL} hint="Optional">
      <View className="flex-row items-center">
        <View className="flex-1">
          <SelectButton
            label={LABEL}
            icon="calendar-outline"
            value={value ? formatRecoveryDate(value) : 'Not set'}
            onPress={() => setIsPickerOpen(true)}
          />
        </View>
        {value !== null && <IconButton icon="close-circle" label="Clear the date" onPress={() => onChange(null)} />}
      </View>
      {isPickerOpen && (
        <DateTimePicker
          title={LABEL}
          isDateOnly
          value={value ? parseISO(value) : new Date(now)}
          onConfirm={handleConfirm}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  )
}
