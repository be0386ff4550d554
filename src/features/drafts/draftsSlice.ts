import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'

import { selectUser, sessionEnded, sessionStarted } from '@/features/auth/sessionSlice'
import type { Draft, DraftAttachment } from '@/storage/draft'
import type { RootState } from '@/store/createStore'

type DraftsState = {
  /** The signed-in user's unsent reports and updates. */
  items: Draft[]
  hasLoadFailed: boolean
  hasSaveFailed: boolean
}

type DraftAction<Payload = object> = PayloadAction<{ draftId: string } & Payload>

const initialState: DraftsState = { items: [], hasLoadFailed: false, hasSaveFailed: false }
const NO_ATTACHMENTS: DraftAttachment[] = []

function findDraft(state: DraftsState, draftId: string): Draft | undefined {
  return state.items.find(({ id }) => id === draftId)
}

function removeAttachment(draft: Draft, removedPath: string): void {
  const isKept = ({ localPath }: DraftAttachment): boolean => localPath !== removedPath
  draft.attachments = draft.attachments.filter(isKept)
  draft.deferredAttachments = draft.deferredAttachments.filter(isKept)
}

/** A refusal applies to the content that was sent, so an edit makes it obsolete. */
function markEdited(draft: Draft): void {
  draft.isEdited = true
  draft.refusal = null
}

/** Whether a form that is opened without a draft id continues this draft. */
function isResumable({ isEdited, queuedAt, isReceived }: Draft): boolean {
  // The server would refuse a new emergency under the `recordId` of a received report.
  return isEdited && queuedAt === null && !isReceived
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftOpened(state, { payload }: PayloadAction<Draft>) {
      const draft = findDraft(state, payload.id)
      if (draft) draft.refusal = null
      else state.items.push(payload)
    },
    draftClosed(state, { payload }: DraftAction) {
      state.items = state.items.filter(({ id, isEdited }) => id !== payload.draftId || isEdited)
    },
    draftRemoved(state, { payload }: DraftAction) {
      state.items = state.items.filter(({ id }) => id !== payload.draftId)
    },
    draftQueued(state, { payload }: DraftAction<{ queuedAt: string }>) {
      const draft = findDraft(state, payload.draftId)
      if (!draft) return
      draft.queuedAt = payload.queuedAt
      draft.refusal = null
    },
    draftDequeued(state, { payload }: DraftAction<{ refusal: Draft['refusal'] }>) {
      const draft = findDraft(state, payload.draftId)
      if (!draft) return
      draft.queuedAt = null
      draft.refusal = payload.refusal
    },
    recordReceived(state, { payload }: DraftAction) {
      const draft = findDraft(state, payload.draftId)
      if (draft) draft.isReceived = true
    },
    /** Changes both drafts in one write, so that a crash neither loses nor doubles a file. */
    attachmentsMoved(state, { payload }: DraftAction<{ newDraft: Draft }>) {
      const draft = findDraft(state, payload.draftId)
      if (!draft) return
      for (const { localPath } of payload.newDraft.attachments) removeAttachment(draft, localPath)
      state.items.push({ ...payload.newDraft, isEdited: true })
    },
    attachmentsDeferred(state, { payload }: DraftAction) {
      const draft = findDraft(state, payload.draftId)
      if (!draft) return
      draft.deferredAttachments.push(...draft.attachments.filter(({ uploadedPath }) => uploadedPath === null))
      draft.attachments = draft.attachments.filter(({ uploadedPath }) => uploadedPath !== null)
    },
    valuesChanged(state, { payload }: DraftAction<{ values: Draft['values'] }>) {
      const draft = findDraft(state, payload.draftId)
      if (!draft || shallowEqual(draft.values, payload.values)) return
      draft.values = payload.values
      markEdited(draft)
    },
    recordIdChanged(state, { payload }: DraftAction<{ recordId: string }>) {
      const draft = findDraft(state, payload.draftId)
      if (!draft) return
      draft.recordId = payload.recordId
      draft.isReceived = false
    },
    attachmentAdded(state, { payload }: DraftAction<{ attachment: DraftAttachment }>) {
      const draft = findDraft(state, payload.draftId)
      if (!draft) return
      draft.attachments.push(payload.attachment)
      markEdited(draft)
    },
    attachmentRemoved(state, { payload }: DraftAction<{ localPath: string }>) {
      const draft = findDraft(state, payload.draftId)
      if (!draft) return
      removeAttachment(draft, payload.localPath)
      markEdited(draft)
    },
    uploadedPathChanged(state, { payload }: DraftAction<{ localPath: string; uploadedPath: string | null }>) {
      const draft = findDraft(state, payload.draftId)
      // A confirmation can arrive just after its file was deferred.
      const attachment = draft?.attachments
        .concat(draft.deferredAttachments)
        .find(({ localPath }) => localPath === payload.localPath)
      if (attachment) attachment.uploadedPath = payload.uploadedPath
    },
    draftsRecovered(state, { payload }: PayloadAction<Draft[]>) {
      if (state.hasLoadFailed) state.items.push(...payload)
      state.hasLoadFailed = false
    },
    saveFinished(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.hasSaveFailed = payload.hasFailed
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(sessionStarted, (_state, { payload }) => ({
        ...initialState,
        items: payload.drafts ?? [],
        hasLoadFailed: payload.drafts === null,
      }))
      .addCase(sessionEnded, () => initialState)
  },
  selectors: {
    selectDrafts: (state) => state.items,
    selectDraft: findDraft,
    /** Includes the deferred attachments. */
    selectAttachments: createSelector(
      (state: DraftsState, draftId: string) => findDraft(state, draftId)?.attachments ?? NO_ATTACHMENTS,
      (state: DraftsState, draftId: string) => findDraft(state, draftId)?.deferredAttachments ?? NO_ATTACHMENTS,
      (attachments, deferredAttachments) => [...attachments, ...deferredAttachments],
    ),
    selectReportDraft: (state) => state.items.filter((draft) => draft.kind === 'report').find(isResumable),
    selectUpdateDraft: (state, reportId: string) =>
      state.items
        .filter((draft) => draft.kind === 'update')
        .find((draft) => isResumable(draft) && draft.reportId === reportId),
    selectReplyDraft: (state, reportId: string) =>
      state.items
        .filter((draft) => draft.kind === 'reply')
        .find((draft) => isResumable(draft) && draft.reportId === reportId),
    selectHasLoadFailed: (state) => state.hasLoadFailed,
    selectHasSaveFailed: (state) => state.hasSaveFailed,
  },
})

export const draftActions = draftsSlice.actions
export const {
  selectDrafts,
  selectDraft,
  selectAttachments,
  selectReportDraft,
  selectUpdateDraft,
  selectReplyDraft,
  selectHasLoadFailed,
  selectHasSaveFailed,
} = draftsSlice.selectors

/** Omits drafts from before a role change. They stay stored, but the current role has no screen for them. */
export function selectDraftsForRole(state: RootState): Draft[] {
  const kinds: Draft['kind'][] = selectUser(state)?.role === 'supplier' ? ['report', 'reply'] : ['update']
  return selectDrafts(state).filter(({ kind }) => kinds.includes(kind))
}

/** All unsent drafts, or those that belong to one report. Compare results with shallowEqual. */
export function selectUnsentDraftIds(state: RootState, reportId?: string): string[] {
  return selectDraftsForRole(state)
    .filter((draft) => draft.isEdited && (!reportId || (draft.kind !== 'report' && draft.reportId === reportId)))
    .map(({ id }) => id)
}
