import { generatedApi, type NotificationRoutePage } from '@/services/api/generated'
import { CURSOR_PAGINATION, PAGE_SIZE, type Cursor } from '@/services/api/pagination'

export const routingApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      createNotificationRoute: { invalidatesTags: ['NotificationRoute'] },
      deleteNotificationRoute: { invalidatesTags: ['NotificationRoute'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listRoutePages: build.infiniteQuery<NotificationRoutePage, void, Cursor>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ pageParam }) => ({ url: '/notification-routes', params: { cursor: pageParam, limit: PAGE_SIZE } }),
        providesTags: ['NotificationRoute'],
      }),
    }),
  })
