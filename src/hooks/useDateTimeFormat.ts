import { useCalendars } from 'expo-localization'

import { formatDay, formatTime, type Instant } from '@/utils/time'

import { useNow } from './useNow'

type DateTimeFormat = { uses24HourClock: boolean; formatDateTime: (instant: Instant) => string }

export function useDateTimeFormat(): DateTimeFormat {
  const now = useNow()
  const uses24HourClock = useCalendars()[0].uses24hourClock ?? true
  return {
    uses24HourClock,
    formatDateTime: (instant) => `${formatDay(instant, now)}, ${formatTime(instant, uses24HourClock)}`,
  }
}
