import { sessionEnded, sessionStarted } from '@/features/auth/sessionSlice'
import { appBackgrounded, isRetryTrigger } from '@/store/connectivitySlice'
import type { StartListening } from '@/store/createStore'

import { draftActions, selectDrafts, selectHasSaveFailed } from './draftsSlice'
import { saveDrafts } from './draftThunks'
import { recoverInterruptedPick } from './pickAttachments'

export function addDraftListeners(startListening: StartListening): void {
  startListening({
    predicate: (_action, state, previousState) => selectDrafts(state) !== selectDrafts(previousState),
    effect: (_action, { dispatch }) => dispatch(saveDrafts()),
  })

  startListening({
    // Storage may have been freed or unlocked since, and the system can kill an app that is in the background.
    predicate: (action, state) =>
      selectHasSaveFailed(state) && (isRetryTrigger(action) || appBackgrounded.match(action)),
    effect: (_action, { dispatch }) => dispatch(saveDrafts()),
  })

  startListening({
    actionCreator: sessionStarted,
    effect: async ({ payload }, { dispatch }) => {
      await dispatch(recoverInterruptedPick())
      for (const { id } of payload.drafts ?? []) dispatch(draftActions.draftClosed({ draftId: id }))
    },
  })

  startListening({
    actionCreator: sessionEnded,
    effect: (_action, { extra }) => extra.uploadControllers.forEach((controller) => controller.abort()),
  })
}
