import { getDayStart, getServerTime } from '@/store/clockSlice'

import { failWithServerError, respondFromProxy, type Interceptor } from '../support/api/interceptors'
import { NOW } from '../support/factories'
import { createSignedInFixture, type Fixture } from '../support/fixture'
import { startStore } from '../support/startStore'

let fixture: Fixture

beforeEach(async () => {
  fixture = await createSignedInFixture()
})

it.each([
  ['Asia/Bangkok', '2027-01-08T23:59:59+07:00', '2027-01-07T17:00:00.000Z'],
  ['Asia/Bangkok', '2027-01-09T00:00:00+07:00', '2027-01-08T17:00:00.000Z'],
  ['America/Detroit', '2027-03-14T23:30:00-04:00', '2027-03-14T05:00:00.000Z'],
  ['America/Detroit', '2027-03-15T00:30:00-04:00', '2027-03-15T04:00:00.000Z'],
  ['America/Detroit', '2027-11-07T23:30:00-05:00', '2027-11-07T04:00:00.000Z'],
])('in %s the day of %s starts at %s', async (timeZone, now, expectedDayStart) => {
  setTimeZone(timeZone)
  jest.setSystemTime(new Date(now))

  expect((await startStore(fixture)).dispatch(getDayStart())).toBe(expectedDayStart)
})

describe('with a device clock that is 20 minutes fast', () => {
  const SERVER_TIME = '2027-01-08T09:40:00.000Z'
  const addCharset: Interceptor = async (forwardRequest) => ({
    ...forwardRequest(),
    contentType: 'application/json; charset=utf-8',
  })

  beforeEach(() => {
    fixture.api.clockOffsetMs = -20 * 60_000
  })

  it.each([
    ['uses the time of an error response', failWithServerError, SERVER_TIME],
    ['uses the time of a response whose content type has a charset', addCharset, SERVER_TIME],
    ["ignores the time of a captive portal's page", respondFromProxy(200), NOW],
  ])('%s', async (_name, interceptor, expectedTime) => {
    fixture.api.interceptNext('GET /me', interceptor)
    fixture.api.interceptNext('PUT /me/device', interceptor)
    fixture.api.interceptNext('GET /config', interceptor)

    expect((await startStore(fixture)).dispatch(getServerTime())).toEqual(new Date(expectedTime))
  })

  it('knows the server time after an offline restart', async () => {
    await startStore(fixture)
    fixture.device.connectivity.setIsOnline(false)

    expect((await startStore(fixture)).dispatch(getServerTime())).toEqual(new Date(SERVER_TIME))
  })
})
