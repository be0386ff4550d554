import { isAnyOf } from '@reduxjs/toolkit'

import { sessionStarted } from '@/features/auth/sessionSlice'
import { clockOffsetChanged } from '@/store/clockSlice'
import { isRetryTrigger, selectIsForeground } from '@/store/connectivitySlice'
import type { RootState, StartListening } from '@/store/createStore'

import { draftActions, selectDraftsForRole } from './draftsSlice'
import { listSendableDraftIds } from './outbox'
import { selectSubmission } from './submissionsSlice'
import { submitDraft } from './submitDraft'

const FIRST_RETRY_DELAY_MS = 2000
const MAX_RETRY_DELAY_MS = 30_000

const REMINDER_TITLES = { report: 'Your report has not been sent', reply: 'Your files or changes have not been sent' }
const REMINDER_BODY = 'Open Flareline to send it. The app can only send while it is open.'

function selectReminderTitle(state: RootState): string | null {
  if (selectIsForeground(state)) return null
  const unsentKinds = selectDraftsForRole(state)
    .filter(({ id, queuedAt, refusal }) => {
      const { phase, error } = selectSubmission(state, id)
      return queuedAt !== null || refusal !== null || phase !== 'idle' || error !== null
    })
    .map(({ kind, isReceived }) => (isReceived ? 'reply' : kind))
  if (unsentKinds.includes('report')) return REMINDER_TITLES.report
  return unsentKinds.includes('reply') ? REMINDER_TITLES.reply : null
}

export function addOutboxListeners(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(
      sessionStarted,
      isRetryTrigger,
      // A wrong device clock can make a report seem old enough to need confirmation.
      clockOffsetChanged,
      draftActions.draftQueued,
      draftActions.draftsRecovered,
      draftActions.attachmentsMoved,
      draftActions.recordReceived,
    ),
    effect: async (_action, listenerApi) => {
      const { dispatch } = listenerApi

      async function submitWithBackoff(draftId: string): Promise<void> {
        for (let attemptIndex = 0; dispatch(listSendableDraftIds()).includes(draftId); attemptIndex += 1) {
          await dispatch(submitDraft(draftId))
          await listenerApi.delay(Math.min(FIRST_RETRY_DELAY_MS * 2 ** attemptIndex, MAX_RETRY_DELAY_MS))
        }
      }

      listenerApi.cancelActiveListeners()
      await Promise.all(dispatch(listSendableDraftIds()).map(submitWithBackoff))
    },
  })

  startListening({
    // At launch, the previous process may have left a reminder.
    predicate: (action, state, previousState) =>
      sessionStarted.match(action) || selectReminderTitle(state) !== selectReminderTitle(previousState),
    effect: (_action, listenerApi) => {
      const title = selectReminderTitle(listenerApi.getState())
      const { pushGateway } = listenerApi.extra.services
      return title === null ? pushGateway.dismissReminder() : pushGateway.showReminder({ title, body: REMINDER_BODY })
    },
  })
}
