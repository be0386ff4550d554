import type { AxiosInstance, AxiosRequestConfig } from 'axios'

import { AppError, getErrorCode } from '../AppError'
import { assertResponseField, convertHttpError, createAuthorizationHeader } from './httpClient'
import type { TokenPair } from './types'

const FRESH_TOKEN_MAX_AGE_MS = 60_000
const NO_CONTENT_STATUS = 204

type Session = {
  tokens: TokenPair
  /** Device time of the last renewal; 0 when there was none since the session started. */
  renewedAt: number
  renewal: Promise<void> | null
  controller: AbortController
}

/** `sessionSignal` aborts when the session ends. */
type AuthorizedCall<Result> = (accessToken: string, sessionSignal: AbortSignal) => Promise<Result>

type Options = {
  httpClient: AxiosInstance
  onTokensRenewed: (tokens: TokenPair) => void
  /** Receives the final error of each authorized call in the current session. */
  onSessionError: (error: unknown) => void
}

export type ApiClient = {
  /** Replaces the session. Calls of the previous session then fail with `cancelled`. */
  setTokens: (tokens: TokenPair | null) => void
  getTokens: () => TokenPair | null
  /** Sends the access token when there is a session. */
  sendRequest: <Data>(config: AxiosRequestConfig) => Promise<Data>
  sendAnonymousRequest: <Data>(config: AxiosRequestConfig) => Promise<Data>
  /** Runs `call`, and once more with a renewed token if it fails with `unauthorized`. */
  callWithAccessToken: <Result>(call: AuthorizedCall<Result>) => Promise<Result>
  /** Gives a long upload the token's whole lifetime, so that its bytes are not sent twice. */
  ensureFreshAccessToken: () => Promise<void>
}

/**
 * Only a rejected refresh token ends the session. A renewed access token can expire before the server reads it,
 * while the app is suspended or a proxy buffers a long upload.
 */
function rethrowRetryError(error: unknown): never {
  if (getErrorCode(error) !== 'unauthorized') throw error
  throw new AppError({ code: 'service_unavailable', message: 'The renewed access token was rejected' })
}

export function createApiClient({ httpClient, onTokensRenewed, onSessionError }: Options): ApiClient {
  let currentSession: Session | null = null

  async function sendAnonymousRequest<Data>(config: AxiosRequestConfig): Promise<Data> {
    try {
      const { data, status } = await httpClient.request<Data>(config)
      if (!data && status !== NO_CONTENT_STATUS) {
        throw new AppError({ code: 'service_unavailable', message: `The response with status=${status} has no body` })
      }
      return data
    } catch (error) {
      throw convertHttpError(error)
    }
  }

  function assertCurrentSession(session: Session | null): asserts session is Session {
    if (session === null || session !== currentSession) {
      throw new AppError({ code: 'cancelled', message: 'The session ended before the call completed' })
    }
  }

  async function runInSession<Result>(call: (session: Session) => Promise<Result>): Promise<Result> {
    const session = currentSession
    assertCurrentSession(session)
    try {
      const result = await call(session)
      assertCurrentSession(session)
      return result
    } catch (error) {
      assertCurrentSession(session)
      onSessionError(error)
      throw error
    }
  }

  async function requestTokens(session: Session): Promise<void> {
    const headers = createAuthorizationHeader(session.tokens.refreshToken)
    const tokens = await sendAnonymousRequest<TokenPair>({ method: 'POST', url: '/auth/refresh', headers })
    assertResponseField(tokens, 'refreshToken')
    session.tokens = tokens
    session.renewedAt = Date.now()
    assertCurrentSession(session)
    onTokensRenewed(session.tokens)
  }

  function renewTokens(session: Session): Promise<void> {
    session.renewal ??= requestTokens(session).finally(() => {
      session.renewal = null
    })
    return session.renewal
  }

  function callWithAccessToken<Result>(call: AuthorizedCall<Result>): Promise<Result> {
    return runInSession(async (session) => {
      const { accessToken } = session.tokens
      try {
        return await call(accessToken, session.controller.signal)
      } catch (error) {
        if (getErrorCode(error) !== 'unauthorized') throw error
        assertCurrentSession(session)
        const isAlreadyRenewed = session.tokens.accessToken !== accessToken
        if (!isAlreadyRenewed) await renewTokens(session)
        return call(session.tokens.accessToken, session.controller.signal).catch(rethrowRetryError)
      }
    })
  }

  return {
    setTokens(tokens) {
      currentSession?.controller.abort()
      currentSession = tokens && { tokens, renewedAt: 0, renewal: null, controller: new AbortController() }
    },
    getTokens: () => currentSession?.tokens ?? null,
    sendRequest(config) {
      if (currentSession === null) return sendAnonymousRequest(config)
      return callWithAccessToken((accessToken) =>
        sendAnonymousRequest({ ...config, headers: createAuthorizationHeader(accessToken) }),
      )
    },
    sendAnonymousRequest,
    callWithAccessToken,
    ensureFreshAccessToken: () =>
      runInSession(async (session) => {
        if (Date.now() - session.renewedAt > FRESH_TOKEN_MAX_AGE_MS) await renewTokens(session)
      }),
  }
}
