import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { differenceInMinutes } from 'date-fns/differenceInMinutes'
import { format } from 'date-fns/format'
import { isSameYear } from 'date-fns/isSameYear'

/** An ISO 8601 string, epoch milliseconds or a Date. Every function formats it in the device's time zone. */
export type Instant = string | number | Date

export function formatTime(instant: Instant, uses24HourClock: boolean): string {
  return format(instant, uses24HourClock ? 'HH:mm' : 'h:mm a')
}

export function formatDay(instant: Instant, now: Instant): string {
  const dayCount = differenceInCalendarDays(now, instant)
  if (dayCount === 0) return 'Today'
  if (dayCount === 1) return 'Yesterday'
  return formatDate(instant, now)
}

export function formatRelativeTime(instant: Instant, now: Instant): string {
  const minuteCount = differenceInMinutes(now, instant)
  if (minuteCount < 1) return 'just now'
  if (minuteCount < 60) return `${minuteCount} min ago`
  if (minuteCount < 24 * 60) return `${Math.floor(minuteCount / 60)} h ago`
  return formatDate(instant, now)
}

export function formatDuration(seconds: number): string {
  const minuteCount = Math.floor(seconds / 60)
  if (minuteCount < 1) return '< 1 min'
  if (minuteCount < 120) return `${minuteCount} min`
  if (minuteCount < 48 * 60) return `${Math.round(minuteCount / 60)} h`
  return `${Math.round(minuteCount / (24 * 60))} days`
}

/** The device's IANA time zone name. */
export function getTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone
}

function formatDate(instant: Instant, now: Instant): string {
  return format(instant, isSameYear(instant, now) ? 'd MMM' : 'd MMM yyyy')
}
