import { randomUUID } from 'node:crypto'

import { createBaseDraft } from '@/features/drafts/createDraft'
import type { AuditEntryResponse, NotificationPayload } from '@/services/api/generated'
import type { Attachment, Report, ReportUpdate, User } from '@/services/api/types'
import type { PickedFile } from '@/services/device/filePicker'
import type { ReportDraft } from '@/storage/draft'

/** The time at which every test starts. */
export const NOW = '2027-01-08T10:00:00.000Z'
export const PASSWORD = 'correct horse battery'
export const EMAIL_CODE = '48151623'
export const PUSH_TOKEN = 'push-token'
export const DESCRIPTION = 'Smoke in the paint shop'

const UNKNOWN_IMPACT = {
  hasInjuries: null,
  productionStatus: null,
  expectedRecoveryDate: null,
  affectedParts: null,
  stockCoverDays: null,
}

export function buildUser(overrides: Partial<User> = {}): User {
  const id = randomUUID()
  return {
    id,
    email: `${id}@example.com`,
    fullName: 'Malee Suksan',
    companyName: 'Siam Castings',
    supplierCode: null,
    role: 'supplier',
    status: 'active',
    rejectReason: null,
    createdAt: NOW,
    approvedBy: null,
    phoneNumber: null,
    isEmailConfirmed: false,
    lastActiveAt: null,
    ...overrides,
  }
}

export function buildAuditEntry(overrides: Partial<AuditEntryResponse> = {}): AuditEntryResponse {
  return {
    id: randomUUID(),
    action: 'approved',
    actorName: 'Maren Lindqvist',
    oldValue: null,
    newValue: 'supplier',
    createdAt: NOW,
    ...overrides,
  }
}

export function buildReport(overrides: Partial<Report> = {}): Report {
  const id = overrides.id ?? randomUUID()
  return {
    id,
    reference: 'INC-1001',
    supplierId: randomUUID(),
    supplierName: 'Malee Suksan',
    companyName: 'Siam Castings',
    type: 'fire',
    occurredAt: NOW,
    location: 'Plant 2',
    description: DESCRIPTION,
    status: 'open',
    createdAt: NOW,
    updatedAt: NOW,
    closedAt: null,
    supplierPhoneNumber: null,
    acknowledgedAt: null,
    assignedAt: null,
    assigneeId: null,
    assigneeName: null,
    ...UNKNOWN_IMPACT,
    attachments: [],
    updates: [buildUpdate({ reportId: id, kind: 'filing', action: 'Report filed', toStatus: 'open' })],
    allowedStatuses: [],
    ...overrides,
  }
}

/** The fields of a report that `assignee` has acknowledged. */
export function buildAssignment(assignee: User) {
  return { acknowledgedAt: NOW, assignedAt: NOW, assigneeId: assignee.id, assigneeName: assignee.fullName }
}

export function buildUpdate(overrides: Partial<ReportUpdate> = {}): ReportUpdate {
  return {
    id: randomUUID(),
    reportId: randomUUID(),
    authorId: randomUUID(),
    authorName: 'Dana Brooks',
    kind: 'staff_update',
    fromStatus: null,
    toStatus: null,
    action: null,
    note: null,
    ...UNKNOWN_IMPACT,
    attachments: [],
    createdAt: NOW,
    ...overrides,
  }
}

export function buildAttachment(overrides: Partial<Attachment> = {}): Attachment {
  return {
    path: randomUUID(),
    fileName: 'plan.pdf',
    mimeType: 'application/pdf',
    sizeBytes: 2048,
    kind: 'pdf',
    ...overrides,
  }
}

export function buildNotification(overrides: Partial<NotificationPayload> = {}): NotificationPayload {
  return {
    id: randomUUID(),
    recipientId: randomUUID(),
    event: 'report_created',
    title: 'New emergency',
    body: 'Fire at Siam Castings',
    reportId: null,
    ...overrides,
  }
}

export function buildPickedFile(overrides: Partial<PickedFile> = {}): PickedFile {
  return { uri: `file:///cache/${randomUUID()}`, fileName: 'plan.pdf', sizeBytes: 2048, ...overrides }
}

export function buildReportDraft(overrides: Partial<ReportDraft> = {}): ReportDraft {
  return {
    ...createBaseDraft(),
    kind: 'report',
    values: {
      type: 'fire',
      occurredAt: NOW,
      location: '',
      description: DESCRIPTION,
      hasInjuries: null,
      productionStatus: null,
    },
    isEdited: true,
    ...overrides,
  }
}
