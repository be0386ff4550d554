import { useMemo, type ReactNode } from 'react'

import { QueryList, type QueryListProps } from './QueryList'
import type { PagedQueryState } from './queryState'
import { Button } from '../ui/Button'

type Props<Item> = Omit<QueryListProps<Item>, 'query' | 'items' | 'footer'> & { query: PagedQueryState<Item> }

/** Loads the next page as the end comes into view. The button is the retry after a failed page. */
export function PagedList<Item extends { id: string }>({ query, ...listProps }: Props<Item>): ReactNode {
  const { currentData, hasNextPage, isFetchingNextPage, fetchNextPage } = query
  const items = useMemo(() => currentData?.pages.flatMap((page) => page.items), [currentData])
  const loadMoreButton = (
    <Button label="Load more" variant="secondary" isLoading={isFetchingNextPage} onPress={fetchNextPage} />
  )
  return (
    <QueryList
      {...listProps}
      query={query}
      items={items}
      footer={hasNextPage ? loadMoreButton : undefined}
      onEndReached={hasNextPage ? fetchNextPage : undefined}
    />
  )
}
