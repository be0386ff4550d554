import { screen } from '@testing-library/react-native'

import type { RouteName } from './api/fakeApi'
import { failWithServerError, stallRequest, type Interceptor } from './api/interceptors'
import type { Fixture } from './fixture'
import { pressButton } from './renderApp'

type Options = {
  getFixture: () => Fixture
  openScreen: (fixture: Fixture) => Promise<unknown>
  routeName: RouteName
  errorTitle: string
  /** A text that the screen shows only after a successful response. */
  loadedText: string
}

/** The states that every screen with a query must have. */
export function describeQueryStates({ getFixture, openScreen, routeName, errorTitle, loadedText }: Options) {
  async function openWithInterceptors(...interceptors: Interceptor[]) {
    getFixture().api.interceptNext(routeName, ...interceptors)
    await openScreen(getFixture())
  }

  describe('query states', () => {
    it('shows skeletons while loading', async () => {
      await openWithInterceptors(stallRequest)

      expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
    })

    it(`shows "${loadedText}" once loaded`, async () => {
      await openWithInterceptors()

      expect(screen.getByText(loadedText)).toBeOnTheScreen()
    })

    it('shows an outage as an error', async () => {
      await openWithInterceptors(failWithServerError)

      expect(screen.getByText(errorTitle)).toBeOnTheScreen()
      expect(screen.queryByText(loadedText)).not.toBeOnTheScreen()
    })

    it('recovers with "Try again"', async () => {
      await openWithInterceptors(failWithServerError)

      await pressButton('Try again')

      expect(screen.getByText(loadedText)).toBeOnTheScreen()
    })
  })
}
