import { generatedApi, type AuditEntryPage, type ListUsersApiArg, type UserPage } from '@/services/api/generated'
import { CURSOR_PAGINATION, PAGE_SIZE, type Cursor } from '@/services/api/pagination'

export const usersApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getUserCounts: { providesTags: ['User'] },
      getUser: { providesTags: ['User'] },
      updateUser: { invalidatesTags: ['User'] },
      approveUser: { invalidatesTags: ['User'] },
      rejectUser: { invalidatesTags: ['User'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listAuditEntryPages: build.infiniteQuery<AuditEntryPage, string, Cursor>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg, pageParam }) => ({
          url: `/users/${queryArg}/audit-entries`,
          params: { cursor: pageParam },
        }),
        providesTags: ['User', 'NotificationRoute'],
      }),
      listUserPages: build.infiniteQuery<UserPage, ListUsersApiArg, Cursor>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg, pageParam }) => ({
          url: '/users',
          params: { ...queryArg, cursor: pageParam, limit: PAGE_SIZE },
        }),
        providesTags: ['User'],
      }),
    }),
  })
