import { Linking } from 'react-native'

import { nativeLinks } from '@/services/device/links'

const LINK = 'flareline://reports/1'

async function subscribeToLinks(initialUrl: string | null) {
  const listener = jest.fn()
  jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(initialUrl)
  nativeLinks.subscribe(listener)
  await jest.advanceTimersByTimeAsync(0)
  return listener
}

it('reports the link that launched the app', async () => {
  expect(await subscribeToLinks(LINK)).toHaveBeenCalledWith(LINK)
})

it('reports a link that arrives after a plain launch', async () => {
  const listener = await subscribeToLinks(null)

  jest.mocked(Linking.addEventListener).mock.lastCall?.[1]({ url: LINK })

  expect(listener.mock.calls).toEqual([[LINK]])
})

it('hands a URL to the system', async () => {
  await nativeLinks.openUrl('tel:+442079460000')

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+442079460000')
})
