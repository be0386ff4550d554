import { selectUser } from '@/features/auth/sessionSlice'
import { signOut } from '@/features/auth/sessionThunks'
import { removeStoredDrafts } from '@/features/drafts/draftThunks'
import type { DeleteAccountRequest } from '@/services/api/generated'
import { createAuthorizationHeader } from '@/services/api/httpClient'
import type { AppThunk } from '@/store/createStore'

export function deleteAccount(data: DeleteAccountRequest): AppThunk {
  return async (dispatch, getState, { apiClient }) => {
    const userId = selectUser(getState())?.id
    if (userId === undefined) return
    // Another request can find the session revoked first, and `sendRequest` would then discard the confirmation.
    await apiClient.callWithAccessToken(async (accessToken) => {
      const headers = createAuthorizationHeader(accessToken)
      await apiClient.sendAnonymousRequest({ method: 'POST', url: '/me/deletion', headers, data })
      await dispatch(removeUserFromDevice(userId))
    })
  }
}

/** Sign-out keeps drafts for the user's return, and a deleted user cannot return. */
function removeUserFromDevice(userId: string): AppThunk {
  return async (dispatch, getState) => {
    // The session ends at once. Only its revocation waits for the server.
    if (selectUser(getState())?.id === userId) void dispatch(signOut())
    await dispatch(removeStoredDrafts(userId))
  }
}
