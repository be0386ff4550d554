import { fireEvent, render, screen, userEvent } from '@testing-library/react-native'

import { NativeDateTimePicker } from '@/services/device/DateTimePicker'

import { CHOSEN_TIME, PICKER_PROPS } from './dateTimePickerProps'

it('confirms the chosen time on Done', async () => {
  await render(<NativeDateTimePicker {...PICKER_PROPS} />)

  await fireEvent(screen.getByTestId('date-time-picker'), 'change', {
    nativeEvent: { timestamp: CHOSEN_TIME.getTime() },
  })
  await userEvent.press(screen.getByRole('button', { name: 'Done' }))

  expect(PICKER_PROPS.onConfirm.mock.calls).toEqual([[CHOSEN_TIME]])
})

it.each([
  [true, 'date'],
  [false, 'datetime'],
])('with isDateOnly=%s has mode=%s', async (isDateOnly, expectedMode) => {
  await render(<NativeDateTimePicker {...PICKER_PROPS} isDateOnly={isDateOnly} />)

  expect(screen.getByTestId('date-time-picker')).toHaveProp('mode', expectedMode)
})
