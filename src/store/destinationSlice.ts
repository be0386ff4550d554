import { createSlice, type PayloadAction } from '@reduxjs/toolkit'

export type Destination = { screen: 'report'; reportId: string } | { screen: 'requests' | 'unacknowledged' }

const initialState: { pending: Destination | null } = { pending: null }

/** Where a link or notification asked to go. It waits here until a user is signed in. */
export const destinationSlice = createSlice({
  name: 'destination',
  initialState,
  reducers: {
    destinationRequested: (_state, { payload }: PayloadAction<Destination>) => ({ pending: payload }),
    destinationOpened: () => initialState,
  },
  selectors: { selectPendingDestination: (state) => state.pending },
})

export const { destinationRequested, destinationOpened } = destinationSlice.actions
export const { selectPendingDestination } = destinationSlice.selectors
