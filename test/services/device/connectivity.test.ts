import { addEventListener, configure, refresh, type NetInfoState } from '@react-native-community/netinfo'

import { netInfoConnectivity } from '@/services/device/connectivity'

import { changeAppState } from '../../support/fixture'

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
)

it.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null, isInternetReachable: null }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
])('reports %j as isOnline=%s', (state, expectedIsOnline) => {
  const listener = jest.fn()
  netInfoConnectivity.subscribe(listener)

  // The cases omit the fields of NetInfoState that describe the connection's type.
  jest.mocked(addEventListener).mock.lastCall?.[0](state as NetInfoState)

  expect(listener).toHaveBeenLastCalledWith(expectedIsOnline)
})

it('turns off the third-party reachability probe', () => {
  netInfoConnectivity.subscribe(jest.fn())

  expect(jest.mocked(configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false)
})

it('reads the network state again on foreground', () => {
  netInfoConnectivity.subscribe(jest.fn())

  changeAppState('active')

  expect(refresh).toHaveBeenCalledTimes(1)
})
