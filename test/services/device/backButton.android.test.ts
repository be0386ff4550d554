import { BackHandler, DeviceEventEmitter } from 'react-native'

import { nativeBackButton } from '@/services/device/backButton'

const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation()

it('replaces the default action', () => {
  const listener = jest.fn()
  const removeListener = nativeBackButton.intercept(listener)

  DeviceEventEmitter.emit('hardwareBackPress')
  removeListener()

  expect(listener).toHaveBeenCalledTimes(1)
  expect(exitApp).not.toHaveBeenCalled()
})

it('restores the default action when the listener is removed', () => {
  const removeListener = nativeBackButton.intercept(jest.fn())

  removeListener()
  DeviceEventEmitter.emit('hardwareBackPress')

  expect(exitApp).toHaveBeenCalledTimes(1)
})
