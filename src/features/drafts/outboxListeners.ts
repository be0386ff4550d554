import { isAnyOf } from '@reduxjs/toolkit'

import { sessionStarted } from '@/features/auth/sessionSlice'
import { isRetryTrigger, selectIsForeground, selectIsOnline } from '@/store/connectivitySlice'
import type { RootState, StartListening } from '@/store/createStore'

import { draftActions, selectDrafts } from './draftsSlice'
import { listSendableDrafts } from './outbox'
import { selectSubmission } from './submissionsSlice'
import { submitDraft } from './submitDraft'

const FIRST_RETRY_DELAY_MS = 2000
const MAX_RETRY_DELAY_MS = 30_000

const REMINDER_TITLES = { report: 'Your report has not been sent', reply: 'Your files or reply have not been sent' }
const REMINDER_BODY = 'Open Flareline to send it. The app can only send while it is open.'

function selectReminderTitle(state: RootState): string | null {
  if (selectIsForeground(state)) return null
  const unsentKinds = selectDrafts(state)
    .filter(({ id, queuedAt, refusal }) => {
      const { phase, error } = selectSubmission(state, id)
      return queuedAt !== null || refusal !== null || phase !== 'idle' || error !== null
    })
    .map(({ kind }) => kind)
  if (unsentKinds.includes('report')) return REMINDER_TITLES.report
  return unsentKinds.includes('reply') ? REMINDER_TITLES.reply : null
}

export function addOutboxListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(sessionStarted, isRetryTrigger, draftActions.draftQueued, draftActions.draftRemoved),
    effect: async (_action, listenerApi) => {
      const { dispatch } = listenerApi
      listenerApi.cancelActiveListeners()
      for (let attemptIndex = 0; selectIsOnline(listenerApi.getState()); attemptIndex += 1) {
        const drafts = dispatch(listSendableDrafts())
        if (drafts.length === 0) return
        // Not awaited, so that a slow upload delays no other draft. A running submission ignores the call.
        for (const { id } of drafts) void dispatch(submitDraft(id))
        await listenerApi.delay(Math.min(FIRST_RETRY_DELAY_MS * 2 ** attemptIndex, MAX_RETRY_DELAY_MS))
      }
    },
  })

  startListening({
    predicate: (_action, state, previousState) => selectReminderTitle(state) !== selectReminderTitle(previousState),
    effect: (_action, listenerApi) => {
      const title = selectReminderTitle(listenerApi.getState())
      const { pushGateway } = listenerApi.extra.services
      return title === null ? pushGateway.dismissReminder() : pushGateway.showReminder({ title, body: REMINDER_BODY })
    },
  })
}
