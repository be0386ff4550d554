import type * as Api from '@/services/api/generated'
import type { User } from '@/services/api/types'

import { EMAIL_CODE } from '../factories'
import { createErrorResponse, EMPTY_RESPONSE, type ApiRequest, type Routes } from './route'

function requireCode<Body extends Api.ConfirmEmailRequest>(
  applyChange: (request: ApiRequest<Body>, user: User) => void,
) {
  return (request: ApiRequest<Body>) => {
    const user = request.database.users.find(({ email }) => email === request.body.email)
    if (user === undefined || request.body.code !== EMAIL_CODE) return createErrorResponse(422, 'invalid_code')
    applyChange(request, user)
    return EMPTY_RESPONSE
  }
}

export const emailCodeRoutes = {
  'POST /auth/password-reset': () => EMPTY_RESPONSE,
  'POST /auth/password-reset/confirm': requireCode<Api.ConfirmPasswordResetRequest>(({ database, body }, user) => {
    database.passwordsByUserId.set(user.id, body.newPassword)
  }),
  'POST /auth/email-confirmation': () => EMPTY_RESPONSE,
  'POST /auth/email-confirmation/confirm': requireCode<Api.ConfirmEmailRequest>((_request, user) => {
    user.isEmailConfirmed = true
  }),
} satisfies Routes
