import type {
  AuditEntryResponse,
  ErrorCode,
  ErrorResponse,
  NotificationRouteResponse,
  OverviewResponse,
} from '@/services/api/generated'
import type { Attachment, Page, Report, User } from '@/services/api/types'

export type Database = {
  users: User[]
  /** Newest first. */
  reports: Report[]
  /** Uploads that are not attached yet, by path. */
  uploads: Map<string, Attachment>
  usersByAccessToken: Map<string, User>
  usersByRefreshToken: Map<string, User>
  usersByPushToken: Map<string, User>
  notificationRoutes: NotificationRouteResponse[]
  /** A user without an entry has the factories' `PASSWORD`. */
  passwordsByUserId: Map<string, string>
  /** Newest first. */
  auditEntriesByUserId: Map<string, AuditEntryResponse[]>
  dutyPhoneNumber: string | null
  overview: OverviewResponse
}

export type ApiResponse = { status: number; text: string; contentType: string }

export type ApiRequest<Body = never> = {
  database: Database
  /** The `:id` segment of the route. */
  id: string | undefined
  params: Record<string, string | undefined>
  body: Body
  token: string
}

/** By method and path, such as `GET /reports/:id`. */
export type Routes = Record<string, (request: ApiRequest) => ApiResponse>

export const EMPTY_RESPONSE: ApiResponse = { status: 204, text: '', contentType: 'application/json' }

export function createJsonResponse<Body>(body: Body, status = 200): ApiResponse {
  return { status, text: JSON.stringify(body), contentType: 'application/json' }
}

export function createErrorResponse(status: number, code: ErrorCode, fieldErrors?: Record<string, string>) {
  return createJsonResponse<ErrorResponse>({ code, message: code, fieldErrors }, status)
}

export function createPageResponse<Item>(items: Item[], { cursor, limit }: ApiRequest['params']) {
  const startIndex = Number(cursor ?? 0)
  const endIndex = startIndex + Number(limit ?? 20)
  const nextCursor = endIndex < items.length ? String(endIndex) : null
  return createJsonResponse<Page<Item>>({ items: items.slice(startIndex, endIndex), nextCursor })
}

export function requireUser<Body = never>(
  handleRequest: (request: ApiRequest<Body>, user: User) => ApiResponse,
  tokenTable: 'usersByAccessToken' | 'usersByRefreshToken' = 'usersByAccessToken',
) {
  return (request: ApiRequest<Body>) => {
    const user = request.database[tokenTable].get(request.token)
    if (user === undefined || !request.database.users.includes(user)) return createErrorResponse(401, 'unauthorized')
    return user.status === 'active' ? handleRequest(request, user) : createErrorResponse(403, 'access_denied')
  }
}
