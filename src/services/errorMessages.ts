import { ATTACHMENT_MAX_MEGABYTES, EXPORT_MAX_ROWS, LIMITS } from '@/config/limits'

import type { ErrorCode } from './api/generated'

type ClientErrorCode =
  | 'network_error'
  | 'timeout'
  | 'cancelled'
  | 'camera_denied'
  | 'gallery_denied'
  | 'file_unreadable'
  | 'too_many_files'
  | 'photo_unavailable'
  | 'unknown_error'

export type AppErrorCode = ErrorCode | ClientErrorCode

const GENERIC_MESSAGE = 'Something went wrong. Try again.'

export const ERROR_MESSAGES: Record<AppErrorCode, string> = {
  access_denied: 'This account can’t use Flareline. Contact your administrator.',
  assignee_changed: 'A colleague took this report just before you.',
  attachment_not_found: 'A file is no longer on the server. Try again.',
  awaiting_approval: 'You can sign in once an administrator has approved your account.',
  camera_denied: 'Flareline needs camera access to take photos of the incident. You can allow it in Settings.',
  cancelled: 'The request was cancelled.',
  conflict: GENERIC_MESSAGE,
  content_mismatch: 'An earlier version was already sent. Your latest changes were not.',
  email_taken: 'An account with this email already exists.',
  export_too_large: `An export holds at most ${EXPORT_MAX_ROWS.toLocaleString('en')} incidents. Narrow the filters and try again.`,
  file_too_large: `This file is too large. The limit is ${ATTACHMENT_MAX_MEGABYTES} MB.`,
  file_unreadable: 'This file can’t be read.',
  forbidden: 'Your role doesn’t allow this.',
  gallery_denied: 'Flareline needs photo access to attach photos from your gallery. You can allow it in Settings.',
  internal_error: 'The server had a problem. Try again.',
  invalid_code: 'This code is wrong or has expired. Check it, or ask for a new one.',
  invalid_credentials: 'The email or password is incorrect.',
  invalid_route_target: 'That role isn’t allowed to see this event.',
  invalid_transition: 'Someone else changed the status first. Check it, then save again.',
  invalid_user_status: 'Another administrator has already changed this account.',
  last_admin: 'Flareline needs one active administrator. Make someone else an administrator first.',
  method_not_allowed: GENERIC_MESSAGE,
  network_error: 'Can’t reach the server. Check your connection and try again.',
  not_found: 'This doesn’t exist, or you don’t have access to it.',
  photo_unavailable: 'A photo couldn’t be loaded, so the document would be incomplete. Check your connection.',
  push_unavailable: 'The server can’t send notifications to this device, so alerts reach you by email.',
  rate_limited: 'Too many attempts. Try again later.',
  report_closed: 'This report has been closed in the meantime.',
  request_too_large: 'This is too long to send. Shorten it and try again.',
  route_exists: 'This route already exists.',
  service_unavailable: 'The server is unavailable. Try again in a moment.',
  timeout: 'The server took too long to answer. Try again.',
  too_many_files: `You can attach up to ${LIMITS.attachmentMaxCount} files.`,
  unauthorized: 'Your session has ended. Sign in again.',
  unknown_error: GENERIC_MESSAGE,
  unsupported_file_type: 'Only JPEG, PNG, HEIC, PDF and Excel (XLS, XLSX) files can be attached.',
  validation_error: 'Some details weren’t accepted. Check them and try again.',
  wrong_password: 'This password is incorrect.',
}
