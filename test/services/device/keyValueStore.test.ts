import { setItemAsync } from 'expo-secure-store'

import { expoSecureStore } from '@/services/device/keyValueStore'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('expo-secure-store', () => ({
  setItemAsync: jest.fn(),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
}))

it('stores a secret that is accessible while locked and excluded from backups', async () => {
  await expoSecureStore.setItem('key', 'value')

  expect(setItemAsync).toHaveBeenCalledWith('key', 'value', { keychainAccessible: 'afterFirstUnlockThisDeviceOnly' })
})
