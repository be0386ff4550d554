import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react'

import { runQueryThunk } from '@/services/api/runQueryThunk'
import type { AppErrorData } from '@/services/AppError'
import type { ServiceThunk } from '@/store/createStore'

import { downloadAttachment, type AttachmentVariant } from './downloadAttachment'

function findDraftFileUri(localPath: string): ServiceThunk<Promise<string | null>> {
  return (_dispatch, _getState, { services }) => services.draftFileStore.findUri(localPath)
}

/** Separate from baseApi, which refetches on each mount and foreground. A stored file never changes. */
export const fileApi = createApi({
  reducerPath: 'files',
  baseQuery: fakeBaseQuery<AppErrorData>(),
  refetchOnReconnect: true,
  endpoints: (build) => ({
    getAttachmentUri: build.query<string, AttachmentVariant>({
      queryFn: (variant, api) => runQueryThunk(api, downloadAttachment(variant)),
    }),
    getDraftFileUri: build.query<string | null, string>({
      queryFn: (localPath, api) => runQueryThunk(api, findDraftFileUri(localPath)),
    }),
  }),
})

export const { useGetAttachmentUriQuery, useGetDraftFileUriQuery } = fileApi
