import { randomUUID } from 'node:crypto'

import type * as Api from '@/services/api/generated'
import type { User } from '@/services/api/types'

import { buildNotification } from '../factories'
import { createJsonResponse, createPageResponse, EMPTY_RESPONSE, requireUser } from './route'
import type { Database, Routes } from './route'

export function unregisterDevices({ usersByPushToken }: Database, user: User | undefined) {
  for (const [token, owner] of usersByPushToken) {
    if (owner === user) usersByPushToken.delete(token)
  }
}

export const notificationRoutes = {
  'PUT /me/device': requireUser<Api.RegisterDeviceRequest>(({ database, body }, user) => {
    database.usersByPushToken.set(body.token, user)
    return EMPTY_RESPONSE
  }),
  'DELETE /me/device': requireUser(({ database }, user) => {
    unregisterDevices(database, user)
    return EMPTY_RESPONSE
  }),
  'POST /me/test-notification': requireUser((_request, user) =>
    createJsonResponse(buildNotification({ event: 'test', recipientId: user.id }), 202),
  ),
  'GET /notification-routes': requireUser(({ database, params }) =>
    createPageResponse(database.notificationRoutes, params),
  ),
  'POST /notification-routes': requireUser<Api.CreateNotificationRouteRequest>(({ database, body }) => {
    const targetUserName = database.users.find(({ id }) => id === body.targetUserId)?.fullName ?? null
    const route = { id: randomUUID(), targetRole: null, targetUserId: null, targetUserName, ...body }
    database.notificationRoutes.push(route)
    return createJsonResponse(route, 201)
  }),
  'DELETE /notification-routes/:id': requireUser(({ database, id }) => {
    database.notificationRoutes = database.notificationRoutes.filter((route) => route.id !== id)
    return EMPTY_RESPONSE
  }),
} satisfies Routes
