import type {
  AcknowledgeReportRequest,
  CompanyPage,
  CreateReplyRequest,
  CreateReportRequest,
  CreateUpdateRequest,
} from '@/services/api/generated'
import type { Report, ReportStatus, User } from '@/services/api/types'

import { buildAssignment, buildAttachment, buildReport, buildUpdate } from '../factories'
import { createErrorResponse, createJsonResponse, createPageResponse, requireUser } from './route'
import type { ApiRequest, ApiResponse, Database, Routes } from './route'

function getReadableReports({ reports }: Database, user: User) {
  return reports.filter(({ supplierId }) => user.role !== 'supplier' || supplierId === user.id)
}

function requireReport<Body>(handleRequest: (request: ApiRequest<Body>, report: Report, user: User) => ApiResponse) {
  return requireUser<Body>((request, user) => {
    const report = getReadableReports(request.database, user).find(({ id }) => id === request.id)
    return report ? handleRequest(request, report, user) : createErrorResponse(404, 'not_found')
  })
}

function getAllowedStatuses({ status }: Report, { role }: User): ReportStatus[] {
  if (role === 'supplier') return []
  if (status === 'closed') return role === 'admin' ? ['in_progress'] : []
  return status === 'open' ? ['in_progress', 'closed'] : ['closed']
}

function createReportResponse(report: Report, user: User) {
  return createJsonResponse<Report>({ ...report, allowedStatuses: getAllowedStatuses(report, user) })
}

function attachUploads(database: Database, attachmentPaths: string[]) {
  const attachments = attachmentPaths.flatMap((path) => database.uploads.get(path) ?? [])
  attachmentPaths.forEach((path) => database.uploads.delete(path))
  return attachments
}

function createReport({ database, body }: ApiRequest<CreateReportRequest>, user: User) {
  const { attachmentPaths = [], ...fields } = body
  const storedReport = database.reports.find(({ id }) => id === body.id)
  const hasSameFiles = storedReport?.attachments.map(({ path }) => path).join() === attachmentPaths.join()
  if (hasSameFiles && storedReport?.description === body.description) return createJsonResponse(storedReport)
  if (storedReport) return createErrorResponse(409, 'content_mismatch')

  const fieldErrors = attachmentPaths.flatMap((path, index) =>
    database.uploads.has(path) ? [] : [[`attachmentPaths.${index}`, `path=${path} is unavailable`]],
  )
  if (fieldErrors.length > 0) return createErrorResponse(404, 'attachment_not_found', Object.fromEntries(fieldErrors))

  const attachments = attachUploads(database, attachmentPaths)
  const report = buildReport({ ...fields, attachments, supplierId: user.id })
  database.reports.unshift(report)
  return createJsonResponse(report, 201)
}

function createUpdate(request: ApiRequest<CreateUpdateRequest>, report: Report, user: User) {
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
  if (report.assigneeId === null) Object.assign(report, buildAssignment(user))
  return createJsonResponse(update, 201)
}

function createReply({ database, body }: ApiRequest<CreateReplyRequest>, report: Report, user: User) {
  const { id, note, attachmentPaths = [], ...impactFields } = body
  const storedReply = report.updates.find((update) => update.id === id)
  if (storedReply) return createJsonResponse(storedReply)
  const impactEntries = Object.entries(impactFields).filter(([, value]) => value !== null && value !== '')
  if (report.status === 'closed' && (note || impactEntries.length > 0)) return createErrorResponse(409, 'report_closed')

  const impact = Object.fromEntries(impactEntries)
  const reply = buildUpdate({
    ...impact,
    id,
    reportId: report.id,
    kind: 'reply',
    authorName: user.fullName,
    note: note || null,
    attachments: attachUploads(database, attachmentPaths),
  })
  Object.assign(report, impact)
  report.updates.push(reply)
  return createJsonResponse(reply, 201)
}

function acknowledgeReport({ body }: ApiRequest<AcknowledgeReportRequest>, report: Report, user: User) {
  if (report.assigneeId === user.id) return createReportResponse(report, user)
  if (report.status === 'closed') return createErrorResponse(409, 'report_closed')
  if (report.assigneeId !== body.expectedAssigneeId) return createErrorResponse(409, 'assignee_changed')

  const kind = report.assigneeId === null ? 'acknowledgement' : 'takeover'
  report.updates.push(buildUpdate({ reportId: report.id, kind, authorName: user.fullName }))
  Object.assign(report, buildAssignment(user))
  return createReportResponse(report, user)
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
  'GET /reports/:id': requireReport((_request, report, user) => createReportResponse(report, user)),
  'POST /reports/:id/updates': requireReport(createUpdate),
  'POST /reports/:id/replies': requireReport(createReply),
  'POST /reports/:id/acknowledge': requireReport(acknowledgeReport),
} satisfies Routes
