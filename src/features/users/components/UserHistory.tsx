import type { ReactNode } from 'react'
import { Text, View } from 'react-native'

import { ErrorBanner } from '@/components/feedback/ErrorBanner'
import { QueryPlaceholder } from '@/components/feedback/QueryPlaceholder'
import { Button } from '@/components/ui/Button'
import { Card } from '@/components/ui/Card'
import { SectionTitle } from '@/components/ui/SectionTitle'
import { SkeletonCards } from '@/components/ui/SkeletonCards'
import { useDateTimeFormat } from '@/hooks/useDateTimeFormat'
import type { AuditEntryResponse } from '@/services/api/generated'
import { joinDetails } from '@/utils/text'

import { describeAuditEntry } from '../describeAuditEntry'
import { usersApi } from '../usersApi'

export function UserHistory({ userId }: { userId: string }): ReactNode {
  const query = usersApi.useListAuditEntryPagesInfiniteQuery(userId)
  const entries = query.currentData?.pages.flatMap(({ items }) => items)
  if (entries === undefined)
    return (
      <QueryPlaceholder query={query} skeleton={<SkeletonCards count={1} />} errorTitle="Couldn’t load the history" />
    )
  return (
    <Card className="gap-3">
      <SectionTitle title="History" />
      {entries.length === 0 && <Text className="text-secondary text-textSecondary">No changes yet.</Text>}
      {entries.map((entry) => (
        <HistoryEntry key={entry.id} entry={entry} />
      ))}
      <ErrorBanner error={query.error} />
      {query.hasNextPage && (
        <Button
          label="Show older"
          variant="secondary"
          isLoading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Card>
  )
}

function HistoryEntry({ entry }: { entry: AuditEntryResponse }): ReactNode {
  const { formatDateTime } = useDateTimeFormat()
  const { title, detail } = describeAuditEntry(entry)
  return (
    <View accessible className="border-t border-border pt-3">
      <Text className="text-body font-bold text-textPrimary">{title}</Text>
      <Text className="text-secondary text-textPrimary">{detail}</Text>
      <Text className="text-caption text-textMuted">
        {joinDetails(entry.actorName, formatDateTime(entry.createdAt))}
      </Text>
    </View>
  )
}
