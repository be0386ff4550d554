import { useEffect, useState } from 'react'

import { selectClockOffsetMs } from '@/store/clockSlice'
import { useAppSelector } from '@/store/hooks'

const TICK_INTERVAL_MS = 30_000

/** The server's current time in epoch milliseconds, refreshed twice a minute. */
export function useNow(): number {
  const clockOffsetMs = useAppSelector(selectClockOffsetMs)
  const [deviceTime, setDeviceTime] = useState(Date.now)

  useEffect(() => {
    const interval = setInterval(() => setDeviceTime(Date.now()), TICK_INTERVAL_MS)
    return () => clearInterval(interval)
  }, [])

  return deviceTime + clockOffsetMs
}
