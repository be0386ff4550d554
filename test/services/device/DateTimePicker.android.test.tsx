import { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { render } from '@testing-library/react-native'

import { NativeDateTimePicker } from '@/services/device/DateTimePicker'

import { CHOSEN_TIME, PICKER_PROPS } from './dateTimePickerProps'

jest.mock('@react-native-community/datetimepicker', () => ({ DateTimePickerAndroid: { open: jest.fn() } }))

const CHOSEN_DATE = new Date('2027-01-07T10:00:00Z')

const getOpenDialog = () => jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]

function chooseValue(date: Date) {
  getOpenDialog()?.onValueChange?.({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date)
}

describe('date and time', () => {
  beforeEach(() => render(<NativeDateTimePicker {...PICKER_PROPS} />))

  it('opens the time dialog on the chosen date', () => {
    chooseValue(CHOSEN_DATE)

    expect(getOpenDialog()).toMatchObject({ mode: 'time', value: CHOSEN_DATE, is24Hour: true })
  })

  it('confirms after both dialogs', () => {
    chooseValue(CHOSEN_DATE)
    chooseValue(CHOSEN_TIME)

    expect(PICKER_PROPS.onConfirm.mock.calls).toEqual([[CHOSEN_TIME]])
  })

  it('closes when the time dialog is dismissed', () => {
    chooseValue(CHOSEN_DATE)

    getOpenDialog()?.onDismiss?.()

    expect(PICKER_PROPS.onDismiss).toHaveBeenCalledTimes(1)
  })
})

it('confirms after the date dialog with isDateOnly', async () => {
  await render(<NativeDateTimePicker {...PICKER_PROPS} isDateOnly />)

  chooseValue(CHOSEN_DATE)

  expect(PICKER_PROPS.onConfirm.mock.calls).toEqual([[CHOSEN_DATE]])
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1)
})
