import { NOW } from '../../support/factories'

export const CHOSEN_TIME = new Date('2027-01-07T08:15:00Z')

export const PICKER_PROPS = {
  title: 'When did it happen?',
  value: new Date(NOW),
  uses24HourClock: true,
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
}
