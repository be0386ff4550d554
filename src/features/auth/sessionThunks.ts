import type { LoginResponse } from '@/services/api/generated'
import { createAuthorizationHeader } from '@/services/api/httpClient'
import type { TokenPair, User } from '@/services/api/types'
import { getErrorCode, toErrorData, type AppErrorData } from '@/services/AppError'
import type { AppThunk } from '@/store/createStore'

import { authApi } from './authApi'
import { roleChanged, selectUser, sessionEnded, sessionStarted, userUpdated } from './sessionSlice'

function isSessionRejected(error: unknown): boolean {
  return ['unauthorized', 'access_denied', 'awaiting_approval'].includes(getErrorCode(error))
}

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { storage }) => {
    // The secure store rejects after a reinstall, but also while it is locked, so a failed read must delete nothing.
    const [tokens, user] = await Promise.all([storage.tokens.load(), storage.user.load()])
    if (tokens && user) await dispatch(startSession(user, tokens))
    else dispatch(sessionEnded(null))
  }
}

export function completeSignIn({ user, ...tokens }: LoginResponse): AppThunk {
  return async (dispatch, _getState, { storage }) => {
    // If only one of the two saves succeeds, it must not be paired with another account's value.
    await storage.tokens.remove()
    await storage.user.remove()
    await storage.user.trySave(user)
    await storage.tokens.trySave(tokens)
    await dispatch(startSession(user, tokens))
  }
}

export function signOut(): AppThunk {
  return async (dispatch, _getState, { storage, apiClient }) => {
    const tokens = apiClient.getTokens()
    if (tokens === null) return
    await dispatch(endSession(null))
    const unrevokedTokens = [...(await dispatch(loadUnrevokedTokens())), tokens.refreshToken]
    await storage.unrevokedTokens.trySave(unrevokedTokens)
    await dispatch(revokeSessions(unrevokedTokens))
  }
}

/** Brings the device and the server into agreement, at launch, on foreground and on reconnect. */
export function syncSession(): AppThunk {
  return async (dispatch) => {
    await Promise.all([dispatch(refreshUser()), dispatch(revokeEndedSessions())])
  }
}

export function handleSessionError(error: unknown): AppThunk {
  return async (dispatch) => {
    if (isSessionRejected(error)) await dispatch(endSession(toErrorData(error)))
    // The app offers only what the role allows, so `forbidden` means that the role has changed.
    if (getErrorCode(error) === 'forbidden') await dispatch(refreshUser())
  }
}

export function saveUser(user: User): AppThunk {
  return async (dispatch, getState, { storage, apiClient }) => {
    const previousUser = selectUser(getState())
    if (previousUser?.id !== user.id) return
    if (previousUser.role === user.role) {
      dispatch(userUpdated(user))
    } else {
      // Restarting the client's session discards the responses that are in flight for the previous role.
      apiClient.setTokens(apiClient.getTokens())
      dispatch(roleChanged(user))
    }
    await storage.user.trySave(user)
  }
}

function startSession(user: User, tokens: TokenPair): AppThunk {
  return async (dispatch, _getState, { storage, apiClient }) => {
    const drafts = await storage
      .getDrafts(user.id)
      .loadOrThrow()
      .then(
        (storedDrafts) => storedDrafts ?? [],
        () => null,
      )
    apiClient.setTokens(tokens)
    dispatch(sessionStarted({ user, drafts }))
  }
}

function endSession(error: AppErrorData | null): AppThunk {
  return async (dispatch, _getState, { storage, apiClient }) => {
    apiClient.setTokens(null)
    dispatch(sessionEnded(error))
    // Either removal prevents the session from being restored, and a failure must not prevent its revocation.
    await Promise.allSettled([storage.tokens.remove(), storage.user.remove()])
  }
}

function refreshUser(): AppThunk {
  return async (dispatch, getState) => {
    if (selectUser(getState()) === null) return
    const result = await dispatch(authApi.endpoints.getMe.initiate(undefined, { subscribe: false, forceRefetch: true }))
    if (result.isSuccess) await dispatch(saveUser(result.data))
  }
}

function loadUnrevokedTokens(): AppThunk<Promise<string[]>> {
  return async (_dispatch, _getState, { storage }) => (await storage.unrevokedTokens.load()) ?? []
}

function revokeEndedSessions(): AppThunk {
  return async (dispatch) => dispatch(revokeSessions(await dispatch(loadUnrevokedTokens())))
}

function revokeSessions(refreshTokens: string[]): AppThunk {
  return async (dispatch, _getState, { storage, apiClient }) => {
    for (const refreshToken of refreshTokens) {
      try {
        const headers = createAuthorizationHeader(refreshToken)
        await apiClient.sendAnonymousRequest({ method: 'POST', url: '/auth/logout', headers })
      } catch (error) {
        if (!isSessionRejected(error)) return
      }
      const unrevokedTokens = await dispatch(loadUnrevokedTokens())
      await storage.unrevokedTokens.trySave(unrevokedTokens.filter((token) => token !== refreshToken))
    }
  }
}
