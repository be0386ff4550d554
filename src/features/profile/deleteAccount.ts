import { selectUser } from '@/features/auth/sessionSlice'
import { signOut } from '@/features/auth/sessionThunks'
import { removeStoredDrafts } from '@/features/drafts/draftThunks'
import type { DeleteAccountRequest } from '@/services/api/generated'
import { createAuthorizationHeader } from '@/services/api/httpClient'
import type { AppThunk } from '@/store/createStore'

export function deleteAccount(request: DeleteAccountRequest): AppThunk {
  return async (dispatch, getState) => {
    const userId = selectUser(getState())?.id
    if (userId === undefined) return
    await dispatch(requestDeletion(request))
    // The session ends at once. Only its revocation waits for the server.
    if (selectUser(getState())?.id === userId) void dispatch(signOut())
    // Sign-out keeps drafts for the user's return, and a deleted user cannot return.
    await dispatch(removeStoredDrafts(userId))
  }
}

/** Resolves on the server's confirmation, even if another request has found the session revoked and ended it first. */
function requestDeletion(data: DeleteAccountRequest): AppThunk {
  return async (_dispatch, _getState, { apiClient }) => {
    let isConfirmed = false
    try {
      await apiClient.callWithAccessToken(async (accessToken) => {
        const headers = createAuthorizationHeader(accessToken)
        await apiClient.sendAnonymousRequest({ method: 'POST', url: '/me/deletion', headers, data })
        isConfirmed = true
      })
    } catch (error) {
      if (!isConfirmed) throw error
    }
  }
}
