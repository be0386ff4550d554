import type { CompanyPage, CreateReportRequest, CreateUpdateRequest } from '@/services/api/generated'
import type { DashboardCounts, Report, ReportStatus, User } from '@/services/api/types'

import { buildAttachment, buildReport, buildUpdate } from '../factories'
import { createErrorResponse, createJsonResponse, createPageResponse, requireUser } from './route'
import type { ApiRequest, Database, Routes } from './route'

function getReadableReports({ reports }: Database, user: User) {
  return reports.filter(({ supplierId }) => user.role !== 'supplier' || supplierId === user.id)
}

function findReport({ database, id }: ApiRequest<unknown>, user: User) {
  return getReadableReports(database, user).find((report) => report.id === id)
}

function getAllowedStatuses({ status }: Report, { role }: User): ReportStatus[] {
  if (role === 'supplier') return []
  if (status === 'closed') return role === 'admin' ? ['in_progress'] : []
  return status === 'open' ? ['in_progress', 'closed'] : ['closed']
}

function createReport({ database, body }: ApiRequest<CreateReportRequest>, user: User) {
  const { attachmentPaths = [], ...fields } = body
  const storedReport = database.reports.find(({ id }) => id === body.id)
  if (storedReport?.description === body.description) return createJsonResponse(storedReport)
  if (storedReport) return createErrorResponse(409, 'content_mismatch')

  const fieldErrors = attachmentPaths.flatMap((path, index) =>
    database.uploads.has(path) ? [] : [[`attachmentPaths.${index}`, `path=${path} is unavailable`]],
  )
  if (fieldErrors.length > 0) return createErrorResponse(404, 'attachment_not_found', Object.fromEntries(fieldErrors))

  const attachments = attachmentPaths.flatMap((path) => database.uploads.get(path) ?? [])
  attachmentPaths.forEach((path) => database.uploads.delete(path))
  const report = buildReport({ ...fields, attachments, supplierId: user.id })
  database.reports.unshift(report)
  return createJsonResponse(report, 201)
}

function createUpdate(request: ApiRequest<CreateUpdateRequest>, user: User) {
  const report = findReport(request, user)
  if (report === undefined) return createErrorResponse(404, 'not_found')
  const { id, toStatus = null, action, note } = request.body
  const storedUpdate = report.updates.find((update) => update.id === id)
  if (storedUpdate) return createJsonResponse(storedUpdate)
  if (toStatus && !getAllowedStatuses(report, user).includes(toStatus)) {
    return createErrorResponse(409, 'invalid_transition')
  }

  const fromStatus = toStatus && report.status
  const update = buildUpdate({
    id,
    reportId: report.id,
    fromStatus,
    toStatus,
    action: action || null,
    note: note || null,
  })
  report.updates.push(update)
  report.status = toStatus ?? report.status
  return createJsonResponse(update, 201)
}

function getCounts({ database: { reports }, params: { dayStart = '' } }: ApiRequest) {
  const open = reports.filter(({ status }) => status === 'open').length
  const inProgress = reports.filter(({ status }) => status === 'in_progress').length
  const closedToday = reports.filter(({ closedAt }) => closedAt && new Date(closedAt) >= new Date(dayStart)).length
  return createJsonResponse<DashboardCounts>({ open, inProgress, closedToday, totalActive: open + inProgress })
}

export const reportRoutes = {
  'POST /files': requireUser<FormData>(({ database, body }) => {
    const attachment = buildAttachment({ fileName: String(body.get('fileName')) })
    database.uploads.set(attachment.path, attachment)
    return createJsonResponse(attachment, 201)
  }),
  'GET /reports': requireUser(({ database, params }, user) =>
    createPageResponse(
      getReadableReports(database, user).filter(({ description }) => description.includes(params.q ?? '')),
      params,
    ),
  ),
  'GET /companies': requireUser(({ database, params: { q = '' } }) => {
    const names = [...new Set(database.reports.map(({ companyName }) => companyName))]
    const items = names.filter((name) => name.includes(q)).map((name) => ({ name }))
    return createJsonResponse<CompanyPage>({ items, nextCursor: null })
  }),
  'POST /reports': requireUser(createReport),
  'GET /reports/:id': requireUser((request, user) => {
    const report = findReport(request, user)
    if (report === undefined) return createErrorResponse(404, 'not_found')
    return createJsonResponse<Report>({ ...report, allowedStatuses: getAllowedStatuses(report, user) })
  }),
  'POST /reports/:id/updates': requireUser(createUpdate),
  'GET /dashboard/counts': requireUser(getCounts),
} satisfies Routes
