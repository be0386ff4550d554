import { render, screen } from '@testing-library/react-native'
import axios from 'axios'
import { AppRegistry } from 'react-native'

import { FakeApi } from './support/api/fakeApi'
import { advanceTime } from './support/renderApp'

// jest-expo has no usable stand-in for the native side of these packages.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/datetimepicker', () => ({}))
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock('expo-notifications', () => ({
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  dismissAllNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  registerTaskAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  unregisterForNotificationsAsync: jest.fn(),
}))
jest.mock('expo-sqlite/kv-store', () => ({ SQLiteStorage: jest.fn(() => ({ clear: jest.fn() })) }))
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }))
jest.mock('react-native-webview', () => ({}))

it('launches the production entry to Sign-in', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.flareline.test'
  axios.defaults.adapter = (config) => new FakeApi().handleRequest(config)
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent')

  jest.requireActual('../index')
  const RootComponent = registerComponent.mock.lastCall![1]()
  await render(<RootComponent />)
  await advanceTime(1000)

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen()
})
