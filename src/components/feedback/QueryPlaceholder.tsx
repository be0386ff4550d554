import { useIsFocused } from '@react-navigation/native'
import type { ReactNode } from 'react'

import { useAnnouncement } from '@/hooks/useAnnouncement'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { getErrorMessage } from '@/services/AppError'

import type { QueryState } from './queryState'
import { StateMessage } from '../ui/StateMessage'

type Props = { query: QueryState; skeleton: ReactNode; errorTitle: string; errorNote?: string }

/** Stands for a query that has no data: a skeleton while it loads, and a retry after it fails. */
export function QueryPlaceholder({ query, skeleton, errorTitle, errorNote = '' }: Props): ReactNode {
  const retry = useAsyncAction(query.refetch)
  const isFocused = useIsFocused()
  const hasFailed = query.error !== undefined && !retry.isRunning
  useAnnouncement(hasFailed && isFocused ? errorTitle : null)

  if (!hasFailed) return skeleton
  return (
    <StateMessage
      icon="cloud-offline-outline"
      tone="warning"
      title={errorTitle}
      message={`${errorNote} ${getErrorMessage(query.error)}`.trim()}
      action={{ label: 'Try again', onPress: retry.run }}
    />
  )
}
