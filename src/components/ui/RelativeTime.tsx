import type { ReactNode } from 'react'
import { Text } from 'react-native'

import { useNow } from '@/hooks/useNow'
import { formatRelativeTime } from '@/utils/time'

export function RelativeTime({ instant, prefix = '' }: { instant: string; prefix?: string }): ReactNode {
  const now = useNow()
  return <Text className="text-caption text-textMuted">{prefix + formatRelativeTime(instant, now)}</Text>
}
