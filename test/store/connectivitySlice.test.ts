import { selectIsOnline } from '@/store/connectivitySlice'

import { failWithServerError } from '../support/api/interceptors'
import { createSignedInFixture } from '../support/fixture'
import { startStore } from '../support/startStore'

it('stays online when the server fails', async () => {
  const fixture = await createSignedInFixture()
  fixture.api.interceptNext('GET /me', failWithServerError)

  expect(selectIsOnline((await startStore(fixture)).getState())).toBe(true)
})
