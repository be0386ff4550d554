import { generatedApi, type ListUsersApiArg, type UserPage } from '@/services/api/generated'
import { CURSOR_PAGINATION, type Cursor } from '@/services/api/pagination'

const usersApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getUserCounts: { providesTags: ['User'] },
      approveUser: { invalidatesTags: ['User'] },
      rejectUser: { invalidatesTags: ['User'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listUserPages: build.infiniteQuery<UserPage, ListUsersApiArg, Cursor>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg, pageParam }) => ({ url: '/users', params: { ...queryArg, cursor: pageParam } }),
        providesTags: ['User'],
      }),
    }),
  })

export const { useApproveUserMutation, useGetUserCountsQuery, useListUserPagesInfiniteQuery, useRejectUserMutation } =
  usersApi
