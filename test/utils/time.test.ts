import { formatDay, formatDuration, formatRelativeTime, formatTime } from '@/utils/time'

import { NOW } from '../support/factories'

it.each([
  ['2027-03-14T06:59:00Z', true, '01:59'],
  ['2027-03-14T07:00:00Z', true, '03:00'],
  ['2027-03-14T17:00:00Z', false, '1:00 PM'],
])('formats %s in Detroit with uses24HourClock=%s as %s', (instant, uses24HourClock, expectedText) => {
  setTimeZone('America/Detroit')

  expect(formatTime(instant, uses24HourClock)).toBe(expectedText)
})

it.each([
  ['2027-11-07T00:10:00-04:00', 'Today'],
  ['2027-11-06T23:50:00-04:00', 'Yesterday'],
  ['2027-11-05T12:00:00-04:00', '5 Nov'],
  ['2026-12-31T23:00:00-05:00', '31 Dec 2026'],
])('formats %s at the end of a 25-hour day as "%s"', (instant, expectedText) => {
  setTimeZone('America/Detroit')

  expect(formatDay(instant, '2027-11-07T23:50:00-05:00')).toBe(expectedText)
})

it.each([
  ['2027-01-08T10:02:00Z', 'just now'],
  ['2027-01-08T09:01:00Z', '59 min ago'],
  ['2027-01-08T09:00:00Z', '1 h ago'],
  ['2027-01-07T10:00:00Z', '7 Jan'],
])('formats the age of %s as "%s"', (instant, expectedText) => {
  expect(formatRelativeTime(instant, NOW)).toBe(expectedText)
})

it.each([
  [59, '< 1 min'],
  [119 * 60, '119 min'],
  [2 * 3600, '2 h'],
  [48 * 3600, '2 days'],
])('formats a duration of %d seconds as "%s"', (seconds, expectedText) => {
  expect(formatDuration(seconds)).toBe(expectedText)
})
