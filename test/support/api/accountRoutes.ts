import { randomUUID } from 'node:crypto'

import type * as Api from '@/services/api/generated'
import type { TokenPair, User } from '@/services/api/types'

import { buildUser, PASSWORD } from '../factories'
import { unregisterDevices } from './notificationRoutes'
import { createErrorResponse, createJsonResponse, createPageResponse, EMPTY_RESPONSE, requireUser } from './route'
import type { ApiRequest, Database, Routes } from './route'

export function issueTokens(database: Database, user: User): TokenPair {
  const tokens = { accessToken: randomUUID(), refreshToken: randomUUID() }
  database.usersByAccessToken.set(tokens.accessToken, user)
  database.usersByRefreshToken.set(tokens.refreshToken, user)
  return tokens
}

export function getPassword({ passwordsByUserId }: Database, user: User) {
  return passwordsByUserId.get(user.id) ?? PASSWORD
}

function findUsers({ users }: Database, status: string | undefined) {
  return users.filter((user) => status === undefined || user.status === status)
}

function updateUser({ database, id }: ApiRequest<unknown>, changes: Partial<User>) {
  const user = database.users.find((candidate) => candidate.id === id)
  return user ? createJsonResponse<User>(Object.assign(user, changes)) : createErrorResponse(404, 'not_found')
}

export const accountRoutes = {
  'POST /auth/register': ({ database, body: { password, ...details } }: ApiRequest<Api.RegisterRequest>) => {
    if (database.users.some(({ email }) => email === details.email)) return createErrorResponse(409, 'email_taken')
    const user = buildUser({ ...details, role: null, status: 'pending' })
    database.users.push(user)
    return createJsonResponse<User>(user, 201)
  },
  'POST /auth/login': ({ database, body }: ApiRequest<Api.LoginRequest>) => {
    const user = database.users.find(({ email }) => email === body.email)
    if (user === undefined || body.password !== getPassword(database, user))
      return createErrorResponse(401, 'invalid_credentials')
    if (user.status === 'pending') return createErrorResponse(403, 'awaiting_approval')
    if (user.status !== 'active') return createErrorResponse(403, 'access_denied')
    return createJsonResponse<Api.LoginResponse>({ ...issueTokens(database, user), user })
  },
  'POST /auth/refresh': requireUser(
    ({ database }, user) => createJsonResponse(issueTokens(database, user)),
    'usersByRefreshToken',
  ),
  'POST /auth/logout': ({ database, token }) => {
    unregisterDevices(database, database.usersByRefreshToken.get(token))
    database.usersByRefreshToken.delete(token)
    return EMPTY_RESPONSE
  },
  'GET /me': requireUser((_request, user) => createJsonResponse(user)),
  'GET /users': requireUser(({ database, params }) => createPageResponse(findUsers(database, params.status), params)),
  'GET /users/counts': requireUser(({ database }) =>
    createJsonResponse<Api.UserCountsResponse>({ pending: findUsers(database, 'pending').length }),
  ),
  'GET /users/:id': requireUser((request) => updateUser(request, {})),
  'PATCH /users/:id': requireUser<Api.UpdateUserRequest>((request) => updateUser(request, request.body)),
  'POST /users/:id/approve': requireUser<Api.ApproveUserRequest>((request) =>
    updateUser(request, { status: 'active', role: request.body.role }),
  ),
  'POST /users/:id/reject': requireUser<Api.RejectUserRequest>((request) =>
    updateUser(request, { status: 'rejected', rejectReason: request.body.reason || null }),
  ),
  'GET /users/:id/audit-entries': requireUser(({ database, id = '', params }) =>
    createPageResponse(database.auditEntriesByUserId.get(id) ?? [], params),
  ),
  'GET /config': ({ database: { dutyPhoneNumber } }) => createJsonResponse<Api.ConfigResponse>({ dutyPhoneNumber }),
} satisfies Routes
