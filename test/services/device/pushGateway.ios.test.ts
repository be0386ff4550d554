import { unregisterForNotificationsAsync } from 'expo-notifications'

import { expoPushGateway } from '@/services/device/pushGateway'

jest.mock('expo-notifications', () => ({ unregisterForNotificationsAsync: jest.fn() }))
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))

it('unregisters from APNs', async () => {
  await expoPushGateway.unregisterDevice()

  expect(unregisterForNotificationsAsync).toHaveBeenCalledTimes(1)
})
