import { baseApi as api } from './baseApi'
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    login: build.mutation<LoginApiResponse, LoginApiArg>({
      query: (queryArg) => ({ url: `/auth/login`, method: 'POST', body: queryArg.loginRequest }),
    }),
    refreshSession: build.mutation<RefreshSessionApiResponse, RefreshSessionApiArg>({
      query: () => ({ url: `/auth/refresh`, method: 'POST' }),
    }),
    logout: build.mutation<LogoutApiResponse, LogoutApiArg>({
      query: () => ({ url: `/auth/logout`, method: 'POST' }),
    }),
    getMe: build.query<GetMeApiResponse, GetMeApiArg>({
      query: () => ({ url: `/me` }),
    }),
    updateProfile: build.mutation<UpdateProfileApiResponse, UpdateProfileApiArg>({
      query: (queryArg) => ({ url: `/me`, method: 'PATCH', body: queryArg.updateProfileRequest }),
    }),
    register: build.mutation<RegisterApiResponse, RegisterApiArg>({
      query: (queryArg) => ({ url: `/auth/register`, method: 'POST', body: queryArg.registerRequest }),
    }),
    listUsers: build.query<ListUsersApiResponse, ListUsersApiArg>({
      query: (queryArg) => ({
        url: `/users`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          q: queryArg.q,
          status: queryArg.status,
          role: queryArg.role,
        },
      }),
    }),
    getUserCounts: build.query<GetUserCountsApiResponse, GetUserCountsApiArg>({
      query: () => ({ url: `/users/counts` }),
    }),
    getUser: build.query<GetUserApiResponse, GetUserApiArg>({
      query: (queryArg) => ({ url: `/users/${encodeURIComponent(String(queryArg.userId))}` }),
    }),
    updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.userId))}`,
        method: 'PATCH',
        body: queryArg.updateUserRequest,
      }),
    }),
    approveUser: build.mutation<ApproveUserApiResponse, ApproveUserApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.userId))}/approve`,
        method: 'POST',
        body: queryArg.approveUserRequest,
      }),
    }),
    rejectUser: build.mutation<RejectUserApiResponse, RejectUserApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.userId))}/reject`,
        method: 'POST',
        body: queryArg.rejectUserRequest,
      }),
    }),
    uploadFile: build.mutation<UploadFileApiResponse, UploadFileApiArg>({
      query: (queryArg) => ({ url: `/files`, method: 'POST', body: queryArg.uploadFileRequest }),
    }),
    downloadFile: build.query<DownloadFileApiResponse, DownloadFileApiArg>({
      query: (queryArg) => ({
        url: `/files/${encodeURIComponent(String(queryArg.path))}`,
        params: {
          size: queryArg.size,
        },
      }),
    }),
    listReports: build.query<ListReportsApiResponse, ListReportsApiArg>({
      query: (queryArg) => ({
        url: `/reports`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          q: queryArg.q,
          status: queryArg.status,
          type: queryArg['type'],
          supplier: queryArg.supplier,
          isActive: queryArg.isActive,
          closedSince: queryArg.closedSince,
          isUnacknowledged: queryArg.isUnacknowledged,
          isAssignedToMe: queryArg.isAssignedToMe,
          hasInjuries: queryArg.hasInjuries,
          productionStatus: queryArg.productionStatus,
          order: queryArg.order,
        },
      }),
    }),
    createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>({
      query: (queryArg) => ({ url: `/reports`, method: 'POST', body: queryArg.createReportRequest }),
    }),
    exportReports: build.query<ExportReportsApiResponse, ExportReportsApiArg>({
      query: (queryArg) => ({
        url: `/reports/export`,
        params: {
          q: queryArg.q,
          status: queryArg.status,
          type: queryArg['type'],
          supplier: queryArg.supplier,
          isActive: queryArg.isActive,
          closedSince: queryArg.closedSince,
          isUnacknowledged: queryArg.isUnacknowledged,
          isAssignedToMe: queryArg.isAssignedToMe,
          hasInjuries: queryArg.hasInjuries,
          productionStatus: queryArg.productionStatus,
          order: queryArg.order,
          timeZone: queryArg.timeZone,
        },
      }),
    }),
    getReport: build.query<GetReportApiResponse, GetReportApiArg>({
      query: (queryArg) => ({ url: `/reports/${encodeURIComponent(String(queryArg.reportId))}` }),
    }),
    createUpdate: build.mutation<CreateUpdateApiResponse, CreateUpdateApiArg>({
      query: (queryArg) => ({
        url: `/reports/${encodeURIComponent(String(queryArg.reportId))}/updates`,
        method: 'POST',
        body: queryArg.createUpdateRequest,
      }),
    }),
    createReply: build.mutation<CreateReplyApiResponse, CreateReplyApiArg>({
      query: (queryArg) => ({
        url: `/reports/${encodeURIComponent(String(queryArg.reportId))}/replies`,
        method: 'POST',
        body: queryArg.createReplyRequest,
      }),
    }),
    acknowledgeReport: build.mutation<AcknowledgeReportApiResponse, AcknowledgeReportApiArg>({
      query: (queryArg) => ({
        url: `/reports/${encodeURIComponent(String(queryArg.reportId))}/acknowledge`,
        method: 'POST',
        body: queryArg.acknowledgeReportRequest,
      }),
    }),
    listCompanies: build.query<ListCompaniesApiResponse, ListCompaniesApiArg>({
      query: (queryArg) => ({
        url: `/companies`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          q: queryArg.q,
        },
      }),
    }),
    getDashboardCounts: build.query<GetDashboardCountsApiResponse, GetDashboardCountsApiArg>({
      query: (queryArg) => ({
        url: `/dashboard/counts`,
        params: {
          dayStart: queryArg.dayStart,
        },
      }),
    }),
    getOverview: build.query<GetOverviewApiResponse, GetOverviewApiArg>({
      query: (queryArg) => ({
        url: `/dashboard/overview`,
        params: {
          timeZone: queryArg.timeZone,
        },
      }),
    }),
    registerDevice: build.mutation<RegisterDeviceApiResponse, RegisterDeviceApiArg>({
      query: (queryArg) => ({ url: `/me/device`, method: 'PUT', body: queryArg.registerDeviceRequest }),
    }),
    unregisterDevice: build.mutation<UnregisterDeviceApiResponse, UnregisterDeviceApiArg>({
      query: () => ({ url: `/me/device`, method: 'DELETE' }),
    }),
    sendTestNotification: build.mutation<SendTestNotificationApiResponse, SendTestNotificationApiArg>({
      query: () => ({ url: `/me/test-notification`, method: 'POST' }),
    }),
    listNotificationRoutes: build.query<ListNotificationRoutesApiResponse, ListNotificationRoutesApiArg>({
      query: (queryArg) => ({
        url: `/notification-routes`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
          q: queryArg.q,
        },
      }),
    }),
    createNotificationRoute: build.mutation<CreateNotificationRouteApiResponse, CreateNotificationRouteApiArg>({
      query: (queryArg) => ({
        url: `/notification-routes`,
        method: 'POST',
        body: queryArg.createNotificationRouteRequest,
      }),
    }),
    deleteNotificationRoute: build.mutation<DeleteNotificationRouteApiResponse, DeleteNotificationRouteApiArg>({
      query: (queryArg) => ({
        url: `/notification-routes/${encodeURIComponent(String(queryArg.routeId))}`,
        method: 'DELETE',
      }),
    }),
    requestPasswordReset: build.mutation<RequestPasswordResetApiResponse, RequestPasswordResetApiArg>({
      query: (queryArg) => ({ url: `/auth/password-reset`, method: 'POST', body: queryArg.emailCodeRequest }),
    }),
    confirmPasswordReset: build.mutation<ConfirmPasswordResetApiResponse, ConfirmPasswordResetApiArg>({
      query: (queryArg) => ({
        url: `/auth/password-reset/confirm`,
        method: 'POST',
        body: queryArg.confirmPasswordResetRequest,
      }),
    }),
    requestEmailConfirmation: build.mutation<RequestEmailConfirmationApiResponse, RequestEmailConfirmationApiArg>({
      query: (queryArg) => ({ url: `/auth/email-confirmation`, method: 'POST', body: queryArg.emailCodeRequest }),
    }),
    confirmEmail: build.mutation<ConfirmEmailApiResponse, ConfirmEmailApiArg>({
      query: (queryArg) => ({
        url: `/auth/email-confirmation/confirm`,
        method: 'POST',
        body: queryArg.confirmEmailRequest,
      }),
    }),
    changePassword: build.mutation<ChangePasswordApiResponse, ChangePasswordApiArg>({
      query: (queryArg) => ({ url: `/me/password`, method: 'POST', body: queryArg.changePasswordRequest }),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: (queryArg) => ({ url: `/me/deletion`, method: 'POST', body: queryArg.deleteAccountRequest }),
    }),
    listAuditEntries: build.query<ListAuditEntriesApiResponse, ListAuditEntriesApiArg>({
      query: (queryArg) => ({
        url: `/users/${encodeURIComponent(String(queryArg.userId))}/audit-entries`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getConfig: build.query<GetConfigApiResponse, GetConfigApiArg>({
      query: () => ({ url: `/config` }),
    }),
    getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
      query: () => ({ url: `/health` }),
    }),
    getStatus: build.query<GetStatusApiResponse, GetStatusApiArg>({
      query: () => ({ url: `/status` }),
    }),
  }),
  overrideExisting: false,
})
export { injectedRtkApi as generatedApi }
export type LoginApiResponse = /** status 200 OK */ LoginResponse
export type LoginApiArg = {
  loginRequest: LoginRequest
}
export type RefreshSessionApiResponse = /** status 200 OK */ TokenPairResponse
export type RefreshSessionApiArg = void
export type LogoutApiResponse = unknown
export type LogoutApiArg = void
export type GetMeApiResponse = /** status 200 OK */ UserResponse
export type GetMeApiArg = void
export type UpdateProfileApiResponse = /** status 200 OK */ UserResponse
export type UpdateProfileApiArg = {
  updateProfileRequest: UpdateProfileRequest
}
export type RegisterApiResponse = /** status 201 Created */ UserResponse
export type RegisterApiArg = {
  registerRequest: RegisterRequest
}
export type ListUsersApiResponse = /** status 200 OK */ UserPage
export type ListUsersApiArg = {
  cursor?: string | null
  limit?: number
  q?: string | null
  status?: UserStatus | null
  role?: Role | null
}
export type GetUserCountsApiResponse = /** status 200 OK */ UserCountsResponse
export type GetUserCountsApiArg = void
export type GetUserApiResponse = /** status 200 OK */ UserResponse
export type GetUserApiArg = {
  userId: string
}
export type UpdateUserApiResponse = /** status 200 OK */ UserResponse
export type UpdateUserApiArg = {
  userId: string
  updateUserRequest: UpdateUserRequest
}
export type ApproveUserApiResponse = /** status 200 OK */ UserResponse
export type ApproveUserApiArg = {
  userId: string
  approveUserRequest: ApproveUserRequest
}
export type RejectUserApiResponse = /** status 200 OK */ UserResponse
export type RejectUserApiArg = {
  userId: string
  rejectUserRequest: RejectUserRequest
}
export type UploadFileApiResponse = /** status 201 Created */ AttachmentResponse
export type UploadFileApiArg = {
  uploadFileRequest: UploadFileRequest
}
export type DownloadFileApiResponse = /** status 200 OK */ Blob
export type DownloadFileApiArg = {
  path: string
  size?: 'thumbnail' | null
}
export type ListReportsApiResponse = /** status 200 OK */ ReportPage
export type ListReportsApiArg = {
  cursor?: string | null
  limit?: number
  q?: string | null
  status?: ReportStatus | null
  type?: ReportType | null
  supplier?: string | null
  isActive?: boolean | null
  closedSince?: string | null
  isUnacknowledged?: boolean | null
  isAssignedToMe?: boolean | null
  hasInjuries?: boolean | null
  productionStatus?: ProductionStatus | null
  order?: SortOrder
}
export type CreateReportApiResponse = /** status 200 OK */ ReportResponse | /** status 201 Created */ ReportResponse
export type CreateReportApiArg = {
  createReportRequest: CreateReportRequest
}
export type ExportReportsApiResponse = /** status 200 OK */ Blob
export type ExportReportsApiArg = {
  q?: string | null
  status?: ReportStatus | null
  type?: ReportType | null
  supplier?: string | null
  isActive?: boolean | null
  closedSince?: string | null
  isUnacknowledged?: boolean | null
  isAssignedToMe?: boolean | null
  hasInjuries?: boolean | null
  productionStatus?: ProductionStatus | null
  order?: SortOrder
  timeZone?: string
}
export type GetReportApiResponse = /** status 200 OK */ ReportResponse
export type GetReportApiArg = {
  reportId: string
}
export type CreateUpdateApiResponse = /** status 200 OK */ UpdateResponse | /** status 201 Created */ UpdateResponse
export type CreateUpdateApiArg = {
  reportId: string
  createUpdateRequest: CreateUpdateRequest
}
export type CreateReplyApiResponse = /** status 200 OK */ UpdateResponse | /** status 201 Created */ UpdateResponse
export type CreateReplyApiArg = {
  reportId: string
  createReplyRequest: CreateReplyRequest
}
export type AcknowledgeReportApiResponse = /** status 200 OK */ ReportResponse
export type AcknowledgeReportApiArg = {
  reportId: string
  acknowledgeReportRequest: AcknowledgeReportRequest
}
export type ListCompaniesApiResponse = /** status 200 OK */ CompanyPage
export type ListCompaniesApiArg = {
  cursor?: string | null
  limit?: number
  q?: string | null
}
export type GetDashboardCountsApiResponse = /** status 200 OK */ DashboardCountsResponse
export type GetDashboardCountsApiArg = {
  dayStart?: string | null
}
export type GetOverviewApiResponse = /** status 200 OK */ OverviewResponse
export type GetOverviewApiArg = {
  timeZone?: string
}
export type RegisterDeviceApiResponse = unknown
export type RegisterDeviceApiArg = {
  registerDeviceRequest: RegisterDeviceRequest
}
export type UnregisterDeviceApiResponse = unknown
export type UnregisterDeviceApiArg = void
export type SendTestNotificationApiResponse = /** status 202 Accepted */ NotificationPayload
export type SendTestNotificationApiArg = void
export type ListNotificationRoutesApiResponse = /** status 200 OK */ NotificationRoutePage
export type ListNotificationRoutesApiArg = {
  cursor?: string | null
  limit?: number
  q?: string | null
}
export type CreateNotificationRouteApiResponse = /** status 201 Created */ NotificationRouteResponse
export type CreateNotificationRouteApiArg = {
  createNotificationRouteRequest: CreateNotificationRouteRequest
}
export type DeleteNotificationRouteApiResponse = unknown
export type DeleteNotificationRouteApiArg = {
  routeId: string
}
export type RequestPasswordResetApiResponse = unknown
export type RequestPasswordResetApiArg = {
  emailCodeRequest: EmailCodeRequest
}
export type ConfirmPasswordResetApiResponse = unknown
export type ConfirmPasswordResetApiArg = {
  confirmPasswordResetRequest: ConfirmPasswordResetRequest
}
export type RequestEmailConfirmationApiResponse = unknown
export type RequestEmailConfirmationApiArg = {
  emailCodeRequest: EmailCodeRequest
}
export type ConfirmEmailApiResponse = unknown
export type ConfirmEmailApiArg = {
  confirmEmailRequest: ConfirmEmailRequest
}
export type ChangePasswordApiResponse = unknown
export type ChangePasswordApiArg = {
  changePasswordRequest: ChangePasswordRequest
}
export type DeleteAccountApiResponse = unknown
export type DeleteAccountApiArg = {
  deleteAccountRequest: DeleteAccountRequest
}
export type ListAuditEntriesApiResponse = /** status 200 OK */ AuditEntryPage
export type ListAuditEntriesApiArg = {
  userId: string
  cursor?: string | null
  limit?: number
}
export type GetConfigApiResponse = /** status 200 OK */ ConfigResponse
export type GetConfigApiArg = void
export type GetHealthApiResponse = /** status 200 OK */ HealthResponse
export type GetHealthApiArg = void
export type GetStatusApiResponse = /** status 200 OK */ StatusResponse
export type GetStatusApiArg = void
export type Role = 'supplier' | 'monitor' | 'admin'
export type UserStatus = 'pending' | 'active' | 'rejected' | 'disabled'
export type UserResponse = {
  id: string
  email: string
  fullName: string
  companyName: string
  supplierCode: string | null
  role: Role | null
  status: UserStatus
  rejectReason: string | null
  createdAt: string
  approvedBy: string | null
  phoneNumber: string | null
  isEmailConfirmed: boolean
  lastActiveAt: string | null
}
export type LoginResponse = {
  accessToken: string
  refreshToken: string
  user: UserResponse
}
export type ErrorCode =
  | 'invalid_credentials'
  | 'unauthorized'
  | 'awaiting_approval'
  | 'access_denied'
  | 'forbidden'
  | 'not_found'
  | 'attachment_not_found'
  | 'method_not_allowed'
  | 'assignee_changed'
  | 'conflict'
  | 'content_mismatch'
  | 'email_taken'
  | 'invalid_transition'
  | 'invalid_user_status'
  | 'last_admin'
  | 'push_unavailable'
  | 'report_closed'
  | 'route_exists'
  | 'file_too_large'
  | 'request_too_large'
  | 'unsupported_file_type'
  | 'validation_error'
  | 'export_too_large'
  | 'invalid_route_target'
  | 'invalid_code'
  | 'wrong_password'
  | 'rate_limited'
  | 'internal_error'
  | 'service_unavailable'
export type ErrorResponse = {
  code: ErrorCode
  message: string
  fieldErrors?: {
    [key: string]: string
  }
}
export type LoginRequest = {
  email: string
  password: string
}
export type TokenPairResponse = {
  accessToken: string
  refreshToken: string
}
export type UpdateProfileRequest = {
  fullName?: string
  phoneNumber?: string | null
}
export type RegisterRequest = {
  fullName: string
  email: string
  password: string
  companyName: string
  supplierCode?: string | null
  phoneNumber?: string | null
}
export type UserPage = {
  items: UserResponse[]
  nextCursor: string | null
}
export type UserCountsResponse = {
  pending: number
}
export type UpdateUserRequest = {
  role?: Role
  status?: 'active' | 'disabled'
  companyName?: string
  supplierCode?: string | null
}
export type ApproveUserRequest = {
  role: Role
}
export type RejectUserRequest = {
  reason?: string | null
}
export type AttachmentKind = 'image' | 'pdf' | 'spreadsheet'
export type AttachmentResponse = {
  path: string
  fileName: string
  mimeType: string
  sizeBytes: number
  kind: AttachmentKind
}
export type UploadFileRequest = {
  file: Blob
  fileName?: string | null
}
export type ReportType = 'fire' | 'flood' | 'stoppage' | 'safety' | 'other'
export type ReportStatus = 'open' | 'in_progress' | 'closed'
export type ProductionStatus = 'running' | 'reduced' | 'stopped'
export type ReportSummaryResponse = {
  id: string
  reference: string
  supplierId: string
  companyName: string
  type: ReportType
  occurredAt: string
  location: string
  description: string
  status: ReportStatus
  createdAt: string
  updatedAt: string
  closedAt: string | null
  acknowledgedAt: string | null
  assigneeId: string | null
  assigneeName: string | null
  hasInjuries: boolean | null
  productionStatus: ProductionStatus | null
}
export type ReportPage = {
  items: ReportSummaryResponse[]
  nextCursor: string | null
}
export type SortOrder = 'newest' | 'oldest'
export type UpdateKind = 'filing' | 'staff_update' | 'reply' | 'acknowledgement' | 'takeover'
export type UpdateResponse = {
  hasInjuries: boolean | null
  productionStatus: ProductionStatus | null
  expectedRecoveryDate: string | null
  affectedParts: string | null
  stockCoverDays: number | null
  id: string
  kind: UpdateKind
  reportId: string
  authorId: string
  authorName: string
  fromStatus: ReportStatus | null
  toStatus: ReportStatus | null
  action: string | null
  note: string | null
  attachments: AttachmentResponse[]
  createdAt: string
}
export type ReportResponse = {
  id: string
  reference: string
  supplierId: string
  companyName: string
  type: ReportType
  occurredAt: string
  location: string
  description: string
  status: ReportStatus
  createdAt: string
  updatedAt: string
  closedAt: string | null
  acknowledgedAt: string | null
  assigneeId: string | null
  assigneeName: string | null
  hasInjuries: boolean | null
  productionStatus: ProductionStatus | null
  expectedRecoveryDate: string | null
  affectedParts: string | null
  stockCoverDays: number | null
  supplierName: string
  supplierPhoneNumber: string | null
  assignedAt: string | null
  attachments: AttachmentResponse[]
  updates: UpdateResponse[]
  allowedStatuses: ReportStatus[]
}
export type CreateReportRequest = {
  id?: string
  type: ReportType
  occurredAt: string
  location: string
  description: string
  hasInjuries?: boolean | null
  productionStatus?: ProductionStatus | null
  attachmentPaths?: string[]
}
export type CreateUpdateRequest = {
  id?: string
  fromStatus?: ReportStatus | null
  toStatus?: ReportStatus | null
  action?: string | null
  note?: string | null
  attachmentPaths?: string[]
}
export type CreateReplyRequest = {
  id?: string
  note?: string | null
  attachmentPaths?: string[]
  hasInjuries?: boolean | null
  productionStatus?: ProductionStatus | null
  expectedRecoveryDate?: string | null
  affectedParts?: string | null
  stockCoverDays?: number | null
}
export type AcknowledgeReportRequest = {
  expectedAssigneeId: string | null
}
export type CompanyResponse = {
  name: string
}
export type CompanyPage = {
  items: CompanyResponse[]
  nextCursor: string | null
}
export type DashboardCountsResponse = {
  open: number
  inProgress: number
  closedToday: number
  totalActive: number
  unacknowledged: number
  overdue: number
  oldestUnacknowledgedAt: string | null
}
export type OverviewWeek = {
  weekStart: string
  fire: number
  flood: number
  stoppage: number
  safety: number
  other: number
}
export type OverviewResponse = {
  weeks: OverviewWeek[]
  medianSecondsToAcknowledge: number | null
  medianSecondsToClose: number | null
}
export type DevicePlatform = 'ios' | 'android'
export type RegisterDeviceRequest = {
  token: string
  platform: DevicePlatform
}
export type NotificationEvent =
  | 'report_created'
  | 'update_posted'
  | 'report_acknowledged'
  | 'reply_posted'
  | 'injury_reported'
  | 'escalation'
  | 'registration'
  | 'test'
  | 'account'
export type NotificationPayload = {
  id: string
  event: NotificationEvent
  title: string
  body: string
  reportId: string | null
  recipientId: string
}
export type RouteEvent = 'report_created' | 'update_posted' | 'registration'
export type NotificationRouteResponse = {
  id: string
  event: RouteEvent
  targetRole: Role | null
  targetUserId: string | null
  targetUserName: string | null
}
export type NotificationRoutePage = {
  items: NotificationRouteResponse[]
  nextCursor: string | null
}
export type CreateNotificationRouteRequest = {
  event: RouteEvent
  targetRole?: Role | null
  targetUserId?: string | null
}
export type EmailCodeRequest = {
  email: string
}
export type ConfirmPasswordResetRequest = {
  email: string
  code: string
  newPassword: string
}
export type ConfirmEmailRequest = {
  email: string
  code: string
}
export type ChangePasswordRequest = {
  currentPassword: string
  newPassword: string
}
export type DeleteAccountRequest = {
  password: string
}
export type AuditAction =
  | 'approved'
  | 'rejected'
  | 'role_changed'
  | 'status_changed'
  | 'company_changed'
  | 'supplier_code_changed'
  | 'route_added'
  | 'route_removed'
export type AuditEntryResponse = {
  id: string
  action: AuditAction
  actorName: string
  oldValue: string | null
  newValue: string | null
  createdAt: string
}
export type AuditEntryPage = {
  items: AuditEntryResponse[]
  nextCursor: string | null
}
export type ConfigResponse = {
  dutyPhoneNumber: string | null
}
export type HealthResponse = {
  status: 'ok'
}
export type StatusProblem = 'redis_unavailable' | 'worker_stopped' | 'notifications_overdue'
export type StatusResponse = {
  status: 'ok' | 'degraded'
  problems: StatusProblem[]
  overdueNotificationCount: number
}
