import { markReceivedDrafts } from '@/features/drafts/outbox'
import type { StartListening } from '@/store/createStore'

import { reportsApi } from './reportsApi'

export function addReportListeners(startListening: StartListening): void {
  startListening({
    matcher: reportsApi.endpoints.listReportPages.matchFulfilled,
    effect: ({ payload }, { dispatch }) =>
      dispatch(markReceivedDrafts(payload.pages.flatMap(({ items }) => items.map(({ id }) => id)))),
  })
}
