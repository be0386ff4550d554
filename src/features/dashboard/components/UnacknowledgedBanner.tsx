import type { ReactNode } from 'react'

import { Banner } from '@/components/ui/Banner'
import { useNow } from '@/hooks/useNow'
import type { DashboardCounts } from '@/services/api/types'
import { formatCount } from '@/utils/text'
import { formatDuration } from '@/utils/time'

export function UnacknowledgedBanner({ counts, onPress }: { counts: DashboardCounts; onPress: () => void }): ReactNode {
  const now = useNow()
  const { unacknowledged, overdue, oldestUnacknowledgedAt } = counts
  if (oldestUnacknowledgedAt === null) return null

  const oldestWait = `Oldest ${formatDuration((now - Date.parse(oldestUnacknowledgedAt)) / 1000)}.`
  return (
    <Banner
      tone={overdue > 0 ? 'error' : 'warning'}
      icon="notifications"
      title={`${formatCount(unacknowledged, 'report')} not acknowledged`}
      message={overdue > 0 ? `${overdue} overdue. ${oldestWait}` : oldestWait}
      action={{ label: 'View', onPress }}
    />
  )
}
