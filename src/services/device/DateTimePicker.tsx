import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { Platform } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Sheet } from '@/components/ui/Sheet'

/** The picker is open while it is rendered. */
export type DateTimePickerProps = {
  title: string
  value: Date
  isDateOnly?: boolean
  uses24HourClock?: boolean
  onConfirm: (value: Date) => void
  onDismiss: () => void
}

function IosDateTimePicker({ title, value, isDateOnly, onConfirm, onDismiss }: DateTimePickerProps): ReactNode {
  const [selectedValue, setSelectedValue] = useState(value)
  return (
    <Sheet title={title} onClose={onDismiss}>
      <SystemPicker
        testID="date-time-picker"
        mode={isDateOnly ? 'date' : 'datetime'}
        display="spinner"
        value={selectedValue}
        onValueChange={(_event, date) => setSelectedValue(date)}
        style={{ alignSelf: 'center' }}
      />
      <Button label="Done" onPress={() => onConfirm(selectedValue)} />
    </Sheet>
  )
}

/** Android has no combined mode, so the date dialog leads to the time dialog. */
function AndroidDateTimePicker({
  value,
  isDateOnly,
  uses24HourClock,
  onConfirm,
  onDismiss,
}: DateTimePickerProps): ReactNode {
  function openTimeDialog(date: Date): void {
    DateTimePickerAndroid.open({
      mode: 'time',
      value: date,
      is24Hour: uses24HourClock,
      onValueChange: (_event, dateTime) => onConfirm(dateTime),
      onDismiss,
    })
  }

  const openDateDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      onValueChange: (_event, date) => (isDateOnly ? onConfirm(date) : openTimeDialog(date)),
      onDismiss,
    })
  })

  useEffect(() => openDateDialog(), [])

  return null
}

export const NativeDateTimePicker = Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker
