import { useIsFocused } from '@react-navigation/native'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { useDateTimeFormat } from '@/hooks/useDateTimeFormat'
import { getErrorCode } from '@/services/AppError'
import { selectClockOffsetMs } from '@/store/clockSlice'
import { selectIsOnline } from '@/store/connectivitySlice'
import { useAppSelector } from '@/store/hooks'

import type { QueryState } from './queryState'
import { Banner } from '../ui/Banner'

/** Sits above the scrolling content, so that stale data is never on screen without it. */
export function StaleDataBanner({ query }: { query: QueryState }): ReactNode {
  const isFocused = useIsFocused()
  const isOnline = useAppSelector(selectIsOnline)
  const clockOffsetMs = useAppSelector(selectClockOffsetMs)
  const { formatDateTime } = useDateTimeFormat()

  const isStale = !isOnline || query.error !== undefined
  if (!isStale || query.fulfilledTimeStamp === undefined) return null

  const isUnreachable = !isOnline || getErrorCode(query.error) === 'network_error'
  return (
    <View className="bg-warningFill">
      <View className="w-full max-w-readable self-center px-1">
        <Banner
          isAnnounced={isFocused}
          tone="warning"
          icon="cloud-offline"
          title={isUnreachable ? 'Offline' : 'Couldn’t refresh'}
          message={`Last updated: ${formatDateTime(query.fulfilledTimeStamp + clockOffsetMs)}`}
          action={isOnline ? { label: 'Retry', onPress: query.refetch } : undefined}
        />
      </View>
    </View>
  )
}
