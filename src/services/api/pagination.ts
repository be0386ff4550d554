import type { Page } from './types'

/** The first page has no cursor. */
export type Cursor = string | null

export const PAGE_SIZE = 50

export const CURSOR_PAGINATION = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
}
