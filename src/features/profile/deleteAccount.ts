import { authApi } from '@/features/auth/authApi'
import { signOut } from '@/features/auth/sessionThunks'
import { selectDrafts } from '@/features/drafts/draftsSlice'
import { removeDraft } from '@/features/drafts/draftThunks'
import type { DeleteAccountRequest } from '@/services/api/generated'
import type { AppThunk } from '@/store/createStore'

export function deleteAccount(deleteAccountRequest: DeleteAccountRequest): AppThunk {
  return async (dispatch, getState) => {
    await dispatch(authApi.endpoints.deleteAccount.initiate({ deleteAccountRequest })).unwrap()
    // Sign-out keeps drafts for the user's return, and a deleted user cannot return.
    const removals = selectDrafts(getState()).map(({ id }) => dispatch(removeDraft(id)))
    await Promise.all([...removals, dispatch(signOut())])
  }
}
