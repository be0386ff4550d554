import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

import type { User } from '@/services/api/types'
import type { AppErrorData } from '@/services/AppError'
import type { Draft } from '@/storage/draft'

type SessionState = {
  isRestoring: boolean
  user: User | null
  /** The server's reason for ending the last session; null after the user's own sign-out. */
  endError: AppErrorData | null
}

const initialState: SessionState = { isRestoring: true, user: null, endError: null }

function replaceUser(state: SessionState, { payload }: PayloadAction<User>): void {
  state.user = payload
}

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    /** `drafts` is null when the stored drafts could not be read. */
    sessionStarted: (_state, { payload }: PayloadAction<{ user: User; drafts: Draft[] | null }>) => ({
      isRestoring: false,
      user: payload.user,
      endError: null,
    }),
    sessionEnded: (_state, { payload }: PayloadAction<AppErrorData | null>) => ({
      isRestoring: false,
      user: null,
      endError: payload,
    }),
    userUpdated: replaceUser,
    roleChanged: replaceUser,
  },
  selectors: {
    selectIsRestoring: (state) => state.isRestoring,
    selectUser: (state) => state.user,
    selectEndError: (state) => state.endError,
  },
})

export const { sessionStarted, sessionEnded, userUpdated, roleChanged } = sessionSlice.actions
export const { selectIsRestoring, selectUser, selectEndError } = sessionSlice.selectors
