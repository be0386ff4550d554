import type * as Api from '@/services/api/generated'

import { getPassword } from './accountRoutes'
import { createErrorResponse, createJsonResponse, EMPTY_RESPONSE, requireUser, type Routes } from './route'

const WRONG_PASSWORD_RESPONSE = createErrorResponse(422, 'wrong_password')

export const profileRoutes = {
  'PATCH /me': requireUser<Api.UpdateProfileRequest>(({ body }, user) =>
    createJsonResponse(Object.assign(user, body, { phoneNumber: body.phoneNumber || null })),
  ),
  'POST /me/password': requireUser<Api.ChangePasswordRequest>(({ database, body }, user) => {
    if (body.currentPassword !== getPassword(database, user)) return WRONG_PASSWORD_RESPONSE
    database.passwordsByUserId.set(user.id, body.newPassword)
    return EMPTY_RESPONSE
  }),
  'POST /me/deletion': requireUser<Api.DeleteAccountRequest>(({ database, body }, user) => {
    if (body.password !== getPassword(database, user)) return WRONG_PASSWORD_RESPONSE
    database.users = database.users.filter(({ id }) => id !== user.id)
    return EMPTY_RESPONSE
  }),
} satisfies Routes
