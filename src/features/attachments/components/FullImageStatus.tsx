import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'

import { ErrorBanner } from '@/components/feedback/ErrorBanner'
import type { Attachment } from '@/services/api/types'
import { useColors } from '@/theme/useColors'

import { useGetAttachmentUriQuery } from '../fileApi'

export function FullImageStatus({ attachment }: { attachment: Attachment }): ReactNode {
  const colors = useColors()
  const { isFetching, error, refetch } = useGetAttachmentUriQuery({ attachment })
  if (isFetching) return <ActivityIndicator aria-label="Loading photo" color={colors.onBrand} />
  return <ErrorBanner title="Couldn’t load this photo" error={error} action={{ label: 'Retry', onPress: refetch }} />
}
