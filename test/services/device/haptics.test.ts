import { notificationAsync } from 'expo-haptics'

import { expoHaptics } from '@/services/device/haptics'

jest.mock('expo-haptics')

it.each([
  ['signalSuccess', 'success'],
  ['signalError', 'error'],
] as const)('%s plays the %s feedback', (functionName, expectedType) => {
  expoHaptics[functionName]()

  expect(notificationAsync).toHaveBeenCalledWith(expectedType)
})
