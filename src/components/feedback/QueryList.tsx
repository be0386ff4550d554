import { FlashList } from '@shopify/flash-list'
import { clsx } from 'clsx'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { QueryPlaceholder } from './QueryPlaceholder'
import type { QueryState } from './queryState'
import { StaleDataBanner } from './StaleDataBanner'
import { SkeletonCards } from '../ui/SkeletonCards'
import { useRefreshControl } from '../ui/useRefreshControl'

const ROW_CLASS_NAME = 'w-full max-w-readable self-center px-4 pb-3'

export type QueryListProps<Item> = {
  query: QueryState
  /** Undefined until the query has data. */
  items: Item[] | undefined
  renderItem: (item: Item) => ReactNode
  errorTitle: string
  errorNote?: string
  emptyState: ReactNode
  header?: ReactElement
  footer?: ReactElement
  topInset?: number
  /** Extra space after the last row, for a floating button. */
  bottomInset?: number
}

/** A virtualized list with pull to refresh and its loading, error, empty and stale states. */
export function QueryList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  errorTitle,
  errorNote,
  emptyState,
  header,
  footer,
  topInset = 16,
  bottomInset = 0,
  onEndReached,
}: QueryListProps<Item> & { onEndReached?: () => void }): ReactNode {
  const refreshControl = useRefreshControl(query.refetch)
  return (
    <>
      <StaleDataBanner query={query} />
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <View className={ROW_CLASS_NAME}>{renderItem(item)}</View>}
        ListHeaderComponent={header && <View className={ROW_CLASS_NAME}>{header}</View>}
        ListFooterComponent={footer && <View className={ROW_CLASS_NAME}>{footer}</View>}
        ListEmptyComponent={
          <View className={clsx(ROW_CLASS_NAME, 'grow')}>
            {items ? (
              emptyState
            ) : (
              <QueryPlaceholder
                query={query}
                skeleton={<SkeletonCards count={3} />}
                errorTitle={errorTitle}
                errorNote={errorNote}
              />
            )}
          </View>
        }
        // By default a row inserted at the top would stay out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ flexGrow: 1, paddingTop: topInset, paddingBottom: 4 + bottomInset }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        onEndReached={onEndReached}
      />
    </>
  )
}
