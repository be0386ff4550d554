import { format } from 'node:util'

import { NOW } from './factories'

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...jest.requireActual('@gorhom/bottom-sheet/mock') }))
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }))
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'))
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'))
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)

// bottom-sheet and zoom-toolkit pass dependency arrays for the web. See docs/phone-builds.md.
const DEPENDENCY_ARRAY_WARNING = '[Reanimated] Dependencies should only be used on the web'

let consoleMessages: string[] = []

beforeEach(() => {
  setTimeZone('UTC')
  jest.useFakeTimers({ now: new Date(NOW), doNotFake: ['nextTick', 'queueMicrotask'] })
  consoleMessages = []
  for (const level of ['error', 'warn'] as const) {
    // Throwing here would not fail the test when the caller catches the error.
    jest.spyOn(console, level).mockImplementation((...args) => consoleMessages.push(format(...args)))
  }
})

afterEach(() => {
  expect(consoleMessages.filter((message) => !message.startsWith(DEPENDENCY_ARRAY_WARNING))).toEqual([])
})
